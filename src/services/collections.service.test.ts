import { buildCollectionPeriod, buildIntakeOutput } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const fromMondayMorning = buildCollectionPeriod({
  id: 'current',
  startAt: '2027-02-08T08:00:00+01:00',
  durationHours: 48,
});

function buildUrine(at, volumeMl = 300) {
  return buildIntakeOutput({ kind: 'urine', at, volumeMl });
}

async function getUrineMeasure(records) {
  const { services } = await createTestServices({
    collectionPeriods: [fromMondayMorning],
    ...records,
  });
  const { measures } = await services.collections.findResult('current');
  return measures.find(({ kind }) => kind === 'urine');
}

describe('a 48 h collection from Monday 08:00', () => {
  it.each([
    ['Monday 08:00', '2027-02-08T08:00:00+01:00'],
    ['Wednesday 07:59', '2027-02-10T07:59:00+01:00'],
    ['Sunday 23:30 in Los Angeles', '2027-02-07T23:30:00-08:00'],
  ])('includes %s', async (_label, at) => {
    expect(
      (await getUrineMeasure({ intakeOutputs: [buildUrine(at)] })).totalMl,
    ).toBe(300);
  });

  it.each([
    ['Monday 07:59', '2027-02-08T07:59:00+01:00'],
    ['Wednesday 08:00', '2027-02-10T08:00:00+01:00'],
    ['Wednesday 08:01', '2027-02-10T08:01:00+01:00'],
  ])('excludes %s', async (_label, at) => {
    expect(
      (await getUrineMeasure({ intakeOutputs: [buildUrine(at)] })).totalMl,
    ).toBeNull();
  });

  it('is halved to a volume per 24 h', async () => {
    const measure = await getUrineMeasure({
      intakeOutputs: [buildUrine('2027-02-09T10:00:00+01:00', 2200)],
    });

    expect(measure.perDayMl).toBe(1100);
  });

  it('is compared per 24 h with an earlier 24 h collection', async () => {
    const measure = await getUrineMeasure({
      collectionPeriods: [
        fromMondayMorning,
        buildCollectionPeriod({
          startAt: '2027-01-10T08:00:00+01:00',
          durationHours: 24,
        }),
      ],
      intakeOutputs: [
        buildUrine('2027-01-10T10:00:00+01:00', 1250),
        buildUrine('2027-02-09T10:00:00+01:00', 2200),
      ],
    });

    expect(measure).toMatchObject({ previousPerDayMl: 1250, changeMl: -150 });
  });
});

it('lasts exactly 24 h when the clocks go forward', async () => {
  const measure = await getUrineMeasure({
    now: '2027-03-29T12:00:00+02:00',
    collectionPeriods: [
      buildCollectionPeriod({
        id: 'current',
        startAt: '2027-03-27T08:00:00+01:00',
        durationHours: 24,
      }),
    ],
    intakeOutputs: [buildUrine('2027-03-28T08:59:00+02:00')],
  });

  expect(measure.totalMl).toBe(300);
});

describe('a collection of nappies', () => {
  async function listMeasures() {
    const at = '2027-02-09T10:00:00+01:00';
    const buildNappy = (nappyContent, volumeMl) =>
      buildIntakeOutput({ kind: 'nappy', at, nappyContent, volumeMl });
    const { services } = await createTestServices({
      collectionPeriods: [fromMondayMorning],
      intakeOutputs: [
        buildNappy('wet', 400),
        buildNappy('stool', 350),
        buildNappy('mixed', 240),
      ],
    });
    return (await services.collections.findResult('current')).measures;
  }

  it('totals them by content', async () => {
    const measures = await listMeasures();

    expect(measures.filter(({ kind }) => kind === 'nappy')).toMatchObject([
      { nappyContent: 'wet', perDayMl: 200 },
      { nappyContent: 'stool', perDayMl: 175 },
      { nappyContent: 'mixed', perDayMl: 120 },
    ]);
  });

  it('has no empty urine or stool measure', async () => {
    const measures = await listMeasures();

    expect(measures.filter(({ kind }) => kind !== 'nappy')).toMatchObject([
      { kind: 'drink' },
    ]);
  });
});
