import {
  deliverTriggersAt,
  listPendingTimes,
} from '../../test/agenda/reminderDriver';
import {
  buildActiveInfusion,
  buildNutritionEntry,
  buildPrescription,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

// A Wednesday.
const now = '2027-02-10T10:00:00+01:00';

describe('a prescription on Wednesday and Friday at 20:00', () => {
  const prescription = buildPrescription({
    weekdays: [3, 5],
    hoursStart: '20:00',
    reminderMin: 15,
    endDate: '2027-02-12',
  });
  const prescriptions = [prescription];
  const prescriptionId = prescription.id;

  it('reminds on its days until its end date', async () => {
    const app = await createTestServices({ now, prescriptions });

    expect(listPendingTimes(app)).toEqual([
      '2027-02-10T18:45Z',
      '2027-02-12T18:45Z',
    ]);
  });

  it.each([
    ['running', { activeInfusions: [buildActiveInfusion({ prescriptionId })] }],
    [
      'recorded',
      { nutritionEntries: [buildNutritionEntry({ prescriptionId })] },
    ],
    ['replaced by another', { nutritionEntries: [buildNutritionEntry()] }],
  ])('does not remind of a bag that is %s', async (_, records) => {
    const app = await createTestServices({ now, prescriptions, ...records });

    expect(listPendingTimes(app)).toEqual(['2027-02-12T18:45Z']);
  });

  it.each([
    [
      'yesterday’s bag is running',
      {
        activeInfusions: [
          buildActiveInfusion({
            prescriptionId,
            startAt: '2027-02-09T22:00:00+01:00',
          }),
        ],
      },
    ],
    [
      'a bag started after midnight is running',
      {
        activeInfusions: [
          buildActiveInfusion({
            prescriptionId,
            startAt: '2027-02-10T00:30:00+01:00',
          }),
        ],
      },
    ],
    [
      'a bag started after midnight is recorded',
      {
        nutritionEntries: [
          buildNutritionEntry({
            prescriptionId,
            startAt: '2027-02-10T00:30:00+01:00',
          }),
        ],
      },
    ],
    [
      'a feed is recorded',
      { nutritionEntries: [buildNutritionEntry({ type: 'EN' })] },
    ],
  ])('still reminds today when %s', async (_, records) => {
    const app = await createTestServices({ now, prescriptions, ...records });

    expect(listPendingTimes(app)[0]).toBe('2027-02-10T18:45Z');
  });

  it.each([
    { status: 'ended', endDate: '2027-02-10' },
    { status: 'ended', endDate: null },
    { weekdays: [], endDate: null },
    { hoursStart: null },
    { reminderMin: null },
  ])('does not remind with %j', async overrides => {
    const app = await createTestServices({
      now,
      prescriptions: [{ ...prescription, ...overrides }],
    });

    expect(listPendingTimes(app)).toEqual([]);
  });

  it('dismisses its notification when the bag starts', async () => {
    const app = await createTestServices({ now, prescriptions });
    deliverTriggersAt(app, '2027-02-10T19:50:00+01:00');

    await app.services.infusions.startInfusion(prescription);

    expect(app.reminders.displayedNotifications).toEqual([]);
  });
});

describe('a bag due on Wednesday at 23:55 and started at 00:02', () => {
  const prescription = buildPrescription({
    hoursStart: '23:55',
    reminderMin: 0,
    endDate: '2027-02-11',
  });
  const startAt = '2027-02-11T00:02:00+01:00';

  it('has its notification dismissed', async () => {
    const app = await createTestServices({
      now,
      prescriptions: [prescription],
    });
    deliverTriggersAt(app, startAt);

    await app.services.infusions.startInfusion(prescription);

    expect(app.reminders.displayedNotifications).toEqual([]);
  });

  it('leaves only Thursday’s reminder after a snooze', async () => {
    const app = await createTestServices({
      now,
      prescriptions: [prescription],
    });
    const [{ id }] = deliverTriggersAt(app, '2027-02-10T23:55:00+01:00');
    await app.reminders.pressAction(id, 'snooze');
    app.clock.setTime(startAt);

    await app.services.infusions.startInfusion(prescription);

    expect(listPendingTimes(app)).toEqual(['2027-02-11T22:55Z']);
  });
});

it.each([
  ['drops', '23:50', []],
  ['keeps', '00:30', ['2027-02-10T23:30Z']],
])(
  '%s the 00:30 reminder while a bag has run since %s the day before',
  async (_, startTime, expectedTimes) => {
    const prescription = buildPrescription({
      hoursStart: '00:30',
      reminderMin: 0,
      endDate: '2027-02-11',
    });
    const app = await createTestServices({
      now: '2027-02-10T23:55:00+01:00',
      prescriptions: [prescription],
      activeInfusions: [
        buildActiveInfusion({
          prescriptionId: prescription.id,
          startAt: `2027-02-10T${startTime}:00+01:00`,
        }),
      ],
    });

    expect(listPendingTimes(app)).toEqual(expectedTimes);
  },
);
