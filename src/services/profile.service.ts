import type {
  Parameter,
  ParameterPresetKey,
} from '../domain/entities/parameter';
import type { Profile } from '../domain/entities/profile';
import { toTimestamp } from '../domain/time/timestamp';
import { getDatePart } from '../domain/time/wallClock';
import type { Connection } from '../storage/database';
import {
  findPresetParameter,
  upsertParameter,
} from '../storage/repositories/parameter.repository';
import {
  findLatestParameterValue,
  upsertParameterValue,
} from '../storage/repositories/parameterValue.repository';
import {
  findProfile,
  replaceProfile,
  updateProfile,
} from '../storage/repositories/profile.repository';
import { createPresetParameter } from './createPresetParameter';
import type { ServiceContext } from './serviceContext';

export type ProfileService = {
  findProfile(): Promise<Profile | null>;
  /** Returns the latest weight value, else the profile's weight. */
  findLatestWeightKg(): Promise<number | null>;
  /** Stores no weight value, so that a new diary has no data. */
  completeSetup(
    profile: Profile,
    presetKeys: ParameterPresetKey[],
  ): Promise<void>;
  /** A `weightKg` that differs from the latest weight is also recorded as a value. */
  updateProfile(changes: Partial<Profile>): Promise<void>;
};

export function createProfileService({
  database,
  dependencies,
  preferences,
  getToday,
}: ServiceContext): ProfileService {
  async function ensurePresetParameter(
    connection: Connection,
    presetKey: ParameterPresetKey,
  ): Promise<Parameter> {
    const existingParameter = await findPresetParameter(connection, presetKey);
    if (existingParameter) {
      return existingParameter;
    }
    const parameter = createPresetParameter(presetKey, {
      dependencies,
      preferences,
    });
    await upsertParameter(connection, parameter);
    return parameter;
  }

  async function findRecordedWeightKg(
    connection: Connection,
  ): Promise<number | null> {
    const parameter = await findPresetParameter(connection, 'weight');
    const latestValue =
      parameter &&
      (await findLatestParameterValue(connection, parameter.id, getToday()));
    return latestValue?.value ?? null;
  }

  async function findLatestWeightKg(
    connection: Connection,
  ): Promise<number | null> {
    return (
      (await findRecordedWeightKg(connection)) ??
      (await findProfile(connection))?.weightKg ??
      null
    );
  }

  async function isSetupDay(connection: Connection): Promise<boolean> {
    const profile = await findProfile(connection);
    return profile !== null && getDatePart(profile.createdAt) >= getToday();
  }

  /** The profile's weight is the divisor of every day before the first value, so a later weight leaves it alone. */
  async function changeWeight(
    connection: Connection,
    weightKg: number,
  ): Promise<void> {
    const latestWeightKg = await findLatestWeightKg(connection);
    if (weightKg === latestWeightKg) {
      return;
    }
    if (latestWeightKg === null || (await isSetupDay(connection))) {
      await updateProfile(connection, { weightKg });
    }
    const parameter = await ensurePresetParameter(connection, 'weight');
    await upsertParameterValue(connection, {
      id: dependencies.generateId(),
      parameterId: parameter.id,
      at: toTimestamp(dependencies.getCurrentTime()),
      value: weightKg,
    });
  }

  /** Once a value exists, the form shows that value, so emptying the field must not erase the profile's weight. */
  async function clearWeight(connection: Connection): Promise<void> {
    if ((await findRecordedWeightKg(connection)) === null) {
      await updateProfile(connection, { weightKg: null });
    }
  }

  return {
    findProfile: database.bindQuery(findProfile),
    findLatestWeightKg: database.bindQuery(findLatestWeightKg),

    completeSetup: (profile, presetKeys) =>
      database.runTransaction(async connection => {
        await replaceProfile(connection, profile);
        for (const presetKey of presetKeys) {
          await ensurePresetParameter(connection, presetKey);
        }
      }),

    updateProfile: ({ weightKg, ...otherChanges }) =>
      database.runTransaction(async connection => {
        if (weightKg === null) {
          await clearWeight(connection);
        } else if (weightKg !== undefined) {
          await changeWeight(connection, weightKg);
        }
        if (Object.keys(otherChanges).length > 0) {
          await updateProfile(connection, otherChanges);
        }
      }),
  };
}
