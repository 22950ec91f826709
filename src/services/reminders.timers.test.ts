import {
  deliverTriggersAt,
  listPendingTimes,
} from '../../test/agenda/reminderDriver';
import {
  buildActiveInfusion,
  buildCollectionPeriod,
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

it('reminds at the end of each running infusion', async () => {
  const activeInfusions = [240, 720].map(expectedDurationMin =>
    buildActiveInfusion({
      startAt: '2027-02-10T08:00:00+01:00',
      expectedDurationMin,
    }),
  );
  const app = await createTestServices({ now, activeInfusions });

  expect(listPendingTimes(app)).toEqual([
    '2027-02-10T11:00Z',
    '2027-02-10T19:00Z',
  ]);
});

it('reminds at the end of a collection', async () => {
  const period = buildCollectionPeriod({
    startAt: '2027-02-08T12:00:00+01:00',
    durationHours: 48,
  });
  const app = await createTestServices({ now, collectionPeriods: [period] });

  expect(listPendingTimes(app)).toEqual(['2027-02-10T11:00Z']);
});

it('keeps the test reminder through a reconciliation', async () => {
  const app = await createTestServices({ now });

  await app.services.reminders.sendTestReminder();
  await app.services.reminders.reconcileReminders();

  expect(deliverTriggersAt(app, '2027-02-10T10:00:05+01:00')).toMatchObject([
    { title: 'Test reminder' },
  ]);
});
