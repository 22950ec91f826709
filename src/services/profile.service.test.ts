import {
  buildParameter,
  buildParameterValue,
  buildProfile,
} from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';

describe('completeSetup', () => {
  it('creates the chosen parameters', async () => {
    const { services, database } = await createTestServices({ profile: null });

    await services.profile.completeSetup(buildProfile(), [
      'weight',
      'temperature',
    ]);

    expect(
      await database.executeSql('SELECT name, unit FROM parameters'),
    ).toEqual([
      ['Weight', 'kg'],
      ['Temperature', '°C'],
    ]);
  });

  it('stores no weight value', async () => {
    const { services, database } = await createTestServices({ profile: null });

    await services.profile.completeSetup(buildProfile({ weightKg: 52 }), [
      'weight',
    ]);

    expect(
      await database.executeSql('SELECT value FROM parameter_values'),
    ).toEqual([]);
  });
});

describe('updateProfile', () => {
  it('records a changed weight as a value', async () => {
    const { services, database } = await createTestServices({
      profile: buildProfile({ weightKg: 52 }),
    });

    await services.profile.updateProfile({ weightKg: 51.4 });

    expect(
      await database.executeSql('SELECT at, value FROM parameter_values'),
    ).toEqual([['2027-02-10T14:30:00+01:00', 51.4]]);
  });

  it('keeps the weight of earlier days', async () => {
    const { services } = await createTestServices({
      profile: buildProfile({ weightKg: 9 }),
    });

    await services.profile.updateProfile({ weightKg: 9.25 });

    const { weightKg } = await services.summaries.getDailySummary('2027-02-09');
    expect(weightKg).toBe(9);
  });

  it('corrects the profile’s weight on the day of setup', async () => {
    const { services } = await createTestServices({
      profile: buildProfile({
        weightKg: 90,
        createdAt: '2027-02-10T09:00:00+01:00',
      }),
    });

    await services.profile.updateProfile({ weightKg: 9 });

    expect(await services.profile.findProfile()).toMatchObject({ weightKg: 9 });
  });

  it('applies no later weight to the days before the first value', async () => {
    const { services } = await createTestServices({
      profile: buildProfile({ weightKg: null }),
      parameters: [buildParameter()],
      parameterValues: [buildParameterValue({ value: 8 })],
    });

    await services.profile.updateProfile({ weightKg: 12 });

    const { weightKg } = await services.summaries.getDailySummary('2027-01-05');
    expect(weightKg).toBeNull();
  });

  it('keeps the weight of earlier days when a recorded weight is emptied', async () => {
    const { services } = await createTestServices({
      profile: buildProfile({ weightKg: 52 }),
      parameters: [buildParameter()],
      parameterValues: [buildParameterValue({ value: 48 })],
    });

    await services.profile.updateProfile({ weightKg: null });

    const { weightKg } = await services.summaries.getDailySummary('2027-01-05');
    expect(weightKg).toBe(52);
  });

  it('clears the weight from setup when no value exists', async () => {
    const { services } = await createTestServices({
      profile: buildProfile({ weightKg: 52 }),
    });

    await services.profile.updateProfile({ weightKg: null });

    expect(await services.profile.findLatestWeightKg()).toBeNull();
  });

  it('records nothing when the weight equals the latest value', async () => {
    const { services, database } = await createTestServices({
      parameters: [buildParameter()],
      parameterValues: [buildParameterValue({ value: 48 })],
    });

    await services.profile.updateProfile({ alias: 'Camille', weightKg: 48 });

    expect(
      await database.executeSql('SELECT value FROM parameter_values'),
    ).toEqual([[48]]);
  });
});
