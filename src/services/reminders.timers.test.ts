import {
  deliverTriggersAt,
  listPendingTimes,
} from '../../test/agenda/reminderDriver';
import {
  buildActiveInfusion,
  buildCollectionPeriod,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const now = '2027-02-10T10:00:00+01:00';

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
