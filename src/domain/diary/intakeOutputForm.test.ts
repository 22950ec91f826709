import { buildIntakeOutput } from '../../../test/builders';
import { createIntakeOutputFormSchema } from './intakeOutputForm';
import {
  getEntryFormValues,
  getNewEntryFormValues,
} from './intakeOutputFormValues';

const NOW = '2027-02-10T14:30:20+01:00';

function createSchema(initialAt = NOW) {
  return createIntakeOutputFormSchema({
    id: 'entry',
    initialAt,
    getCurrentTime: () => new Date(NOW),
  });
}

function parseForm(kind, fields) {
  const values = getNewEntryFormValues(
    { kind, date: '2027-02-10', time: '14:30' },
    25,
  );
  return createSchema().safeParse({ ...values, ...fields });
}

function listErrors(kind, fields) {
  return parseForm(kind, fields).error.issues.map(({ path, message }) => [
    path[0],
    message,
  ]);
}

describe('volume', () => {
  it.each(['1500', ' 1 500 ', '1,500', '1.500'])(
    'reads "%s" as 1500',
    volumeMl => {
      expect(parseForm('urine', { volumeMl }).data.volumeMl).toBe(1500);
    },
  );

  it.each(['drink', 'urine'])('is required for %s', kind => {
    expect(listErrors(kind)).toEqual([['volumeMl', 'validation.required']]);
  });

  it.each(['stool', 'vomit'])('is null when left empty for %s', kind => {
    expect(parseForm(kind).data.volumeMl).toBeNull();
  });
});

it('drops the hidden fields of other kinds, even invalid ones', () => {
  const { data } = parseForm('urine', {
    volumeMl: '200',
    bristol: 6,
    nappyWeightG: 'heavy',
  });

  expect(data).toEqual(
    buildIntakeOutput({ id: 'entry', kind: 'urine', at: NOW, volumeMl: 200 }),
  );
});

describe('time', () => {
  it('accepts 5 minutes ahead', () => {
    expect(parseForm('stool', { time: '14:35' }).data.at).toBe(
      '2027-02-10T14:35:00+01:00',
    );
  });

  it('rejects 6 minutes ahead', () => {
    expect(listErrors('stool', { time: '14:36' })).toEqual([
      ['time', 'validation.futureTime'],
    ]);
  });
});

describe('nappy', () => {
  it('has no volume when it was not weighed', () => {
    expect(
      parseForm('nappy', { nappyContent: 'wet', volumeMl: '200' }).data
        .volumeMl,
    ).toBeNull();
  });

  it('is 0 mL at exactly its dry weight', () => {
    expect(
      parseForm('nappy', { nappyContent: 'wet', nappyWeightG: '25' }).data
        .volumeMl,
    ).toBe(0);
  });

  it('requires its content', () => {
    expect(listErrors('nappy')).toEqual([
      ['nappyContent', 'diary.errors.nappyContent'],
    ]);
  });

  it('requires a dry weight once it is weighed', () => {
    expect(
      listErrors('nappy', {
        nappyContent: 'wet',
        nappyWeightG: '145',
        nappyDryWeightG: '',
      }),
    ).toEqual([['nappyDryWeightG', 'diary.errors.dryWeightRequired']]);
  });

  it('rejects a weight above 5000 g', () => {
    expect(
      listErrors('nappy', { nappyContent: 'wet', nappyWeightG: '9000' }),
    ).toEqual([['nappyWeightG', 'validation.nappyWeightRange']]);
  });
});

describe('saving an entry unchanged', () => {
  function saveUnchanged(entry) {
    return createSchema(entry.at).parse(getEntryFormValues(entry, 30));
  }

  it.each([
    ['a drink with a free-text type', { drinkType: 'Kefir', notes: 'Cold' }],
    ['a drink recorded abroad', { at: '2027-02-01T23:10:42-05:00' }],
    ['a drink that is ahead of the clock', { at: '2027-02-10T18:00:00+01:00' }],
    ['an unmeasured stool', { kind: 'stool', volumeMl: null, bristol: 6 }],
    [
      'a weighed nappy',
      {
        kind: 'nappy',
        nappyContent: 'wet',
        volumeMl: 120,
        nappyWeightG: 145,
        nappyDryWeightG: 25,
      },
    ],
  ])('keeps %s', (_name, fields) => {
    const entry = buildIntakeOutput({ id: 'entry', ...fields });

    expect(saveUnchanged(entry)).toEqual(entry);
  });

  it('keeps the volume of an imported nappy without weights', () => {
    const entry = buildIntakeOutput({
      kind: 'nappy',
      nappyContent: 'wet',
      volumeMl: 90,
    });

    expect(saveUnchanged(entry).volumeMl).toBe(90);
  });
});
