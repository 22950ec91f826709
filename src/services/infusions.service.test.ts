import { buildPrescription } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

const lipid = buildPrescription({
  id: 'lipid',
  hoursStart: '20:00',
  hoursEnd: '08:00',
});

async function startLipidBag() {
  const app = await createTestServices({
    now: '2027-02-10T20:00:00+01:00',
    prescriptions: [lipid],
  });
  await app.services.reminders.requestPermissionIfUndetermined();
  return {
    ...app,
    infusion: await app.services.infusions.startInfusion(lipid),
  };
}

async function finishInfusion(
  { services, clock, infusion },
  time = '2027-02-11T08:00:00+01:00',
) {
  clock.setTime(time);
  await services.nutrition.saveEntry(
    await services.nutrition.findEditableEntry(infusion.id),
  );
}

function getStartDayRecords({ services }) {
  return services.nutrition.getDayRecords('PN', '2027-02-10');
}

function listFireTimes({ pendingTriggers }) {
  return pendingTriggers.map(({ fireAt }) => new Date(fireAt).toISOString());
}

describe('a running infusion', () => {
  it('survives a restart', async () => {
    const { restartServices } = await startLipidBag();
    const services = await restartServices();

    expect(await services.infusions.listRunningInfusions()).toMatchObject([
      { startAt: '2027-02-10T20:00:00+01:00', expectedDurationMin: 720 },
    ]);
  });

  it('adds nothing to its day, even days later', async () => {
    const { services, clock } = await startLipidBag();
    clock.setTime('2027-02-14T12:00:00+01:00');

    const { nutrition } =
      await services.summaries.getDailySummary('2027-02-10');
    expect(nutrition.PN).toMatchObject({ state: 'running', givenMl: null });
  });

  it('is not duplicated by a second start', async () => {
    const { services } = await startLipidBag();
    await services.infusions.startInfusion(lipid);

    expect(await services.infusions.listRunningInfusions()).toHaveLength(1);
  });

  it('runs concurrently with that of another prescription', async () => {
    const { services } = await startLipidBag();
    await services.infusions.startInfusion(buildPrescription({ type: 'EN' }));

    expect(await services.infusions.listRunningInfusions()).toHaveLength(2);
  });

  it('has a reminder at its expected end', async () => {
    const { reminders } = await startLipidBag();

    expect(listFireTimes(reminders)).toEqual(['2027-02-11T07:00:00.000Z']);
  });

  it('loses its reminder when discarded', async () => {
    const { services, reminders, infusion } = await startLipidBag();
    await services.infusions.discardInfusion(infusion.id);

    expect(listFireTimes(reminders)).toEqual([]);
  });
});

describe('finishing', () => {
  it('replaces the infusion with an entry on its start date', async () => {
    const app = await startLipidBag();
    await finishInfusion(app);

    expect(await getStartDayRecords(app)).toMatchObject({
      entries: [{ givenMl: 2000, endAt: '2027-02-11T08:00:00+01:00' }],
      runningInfusions: [],
    });
  });

  it('stores no end time when it was forgotten', async () => {
    const app = await startLipidBag();
    await finishInfusion(app, '2027-02-11T19:30:00+01:00');

    expect((await getStartDayRecords(app)).entries).toMatchObject([
      { endAt: null },
    ]);
  });

  it('keeps the infusion when the entry cannot be written', async () => {
    const app = await startLipidBag();
    app.database.failStatements(/insert into "nutrition_entries"/);

    await expect(finishInfusion(app)).rejects.toThrow();
    expect(await getStartDayRecords(app)).toMatchObject({
      entries: [],
      runningInfusions: [app.infusion],
    });
  });

  it('cancels the reminder', async () => {
    const app = await startLipidBag();
    await finishInfusion(app, '2027-02-11T06:00:00+01:00');

    expect(listFireTimes(app.reminders)).toEqual([]);
  });

  it('is undone by saving the infusion again', async () => {
    const app = await startLipidBag();
    await finishInfusion(app);
    await app.services.infusions.saveInfusion(app.infusion);

    expect(await getStartDayRecords(app)).toMatchObject({
      entries: [],
      runningInfusions: [app.infusion],
    });
  });
});
