import {
  type Parameter,
  PARAMETER_PRESET_KEYS,
  type ParameterValue,
} from '../domain/entities/parameter';
import type { ParameterOverview } from '../domain/parameters/parameterOverview';
import { findUnitConversion } from '../domain/parameters/units';
import type { LocalDate } from '../domain/time/localDate';
import type { Connection } from '../storage/database';
import {
  deleteParameter,
  findParameter,
  listParameters,
  upsertParameter,
} from '../storage/repositories/parameter.repository';
import {
  convertParameterValues,
  deleteParameterValue,
  findLatestParameterValue,
  findParameterValue,
  listParameterValues,
  listRecentParameterValues,
  upsertParameterValue,
} from '../storage/repositories/parameterValue.repository';
import { createPresetParameter } from './createPresetParameter';
import type { ServiceContext } from './serviceContext';

export type ParametersService = {
  /** Includes archived parameters. */
  listParameters(): Promise<Parameter[]>;
  /** Includes archived parameters. */
  listOverviews(date: LocalDate): Promise<ParameterOverview[]>;
  findParameter(id: string): Promise<Parameter | null>;
  /** Returns an unstored record for each preset that `parameters` lacks. */
  createMissingPresets(parameters: Parameter[]): Parameter[];
  /** A change between two known units of a preset also converts its values. */
  saveParameter(parameter: Parameter): Promise<void>;
  /** Newest first. */
  listRecentValues(
    parameterId: string,
    limit: number,
  ): Promise<ParameterValue[]>;
  findValue(id: string): Promise<ParameterValue | null>;
  saveValue(value: ParameterValue): Promise<void>;
  deleteValue(id: string): Promise<void>;
  addParameterWithValue(
    parameter: Parameter,
    value: ParameterValue,
  ): Promise<void>;
  /** Undoes `addParameterWithValue`. It rejects if the parameter has another value. */
  deleteParameterWithValue(value: ParameterValue): Promise<void>;
};

async function listOverviews(
  connection: Connection,
  date: LocalDate,
): Promise<ParameterOverview[]> {
  const values = await listParameterValues(connection, {
    from: date,
    to: date,
  });
  const overviews: ParameterOverview[] = [];
  for (const parameter of await listParameters(connection)) {
    const dayValues = values.filter(
      ({ parameterId }) => parameterId === parameter.id,
    );
    const latestValue =
      dayValues.at(-1) ??
      (await findLatestParameterValue(connection, parameter.id, date));
    overviews.push({ parameter, latestValue, dayValues });
  }
  return overviews;
}

async function saveParameter(
  connection: Connection,
  parameter: Parameter,
): Promise<void> {
  const { id, presetKey, unit } = parameter;
  const storedUnit = (await findParameter(connection, id))?.unit ?? unit;
  const conversion = findUnitConversion(presetKey, storedUnit, unit);
  if (storedUnit !== unit && conversion) {
    await convertParameterValues(connection, id, conversion);
  }
  await upsertParameter(connection, parameter);
}

export function createParametersService(
  context: ServiceContext,
): ParametersService {
  const { database } = context;
  return {
    listParameters: database.bindQuery(listParameters),
    listOverviews: database.bindQuery(listOverviews),
    findParameter: database.bindQuery(findParameter),
    saveParameter: database.bindTransaction(saveParameter),
    listRecentValues: database.bindQuery(listRecentParameterValues),
    findValue: database.bindQuery(findParameterValue),
    saveValue: database.bindTransaction(upsertParameterValue),
    deleteValue: database.bindTransaction(deleteParameterValue),

    createMissingPresets: parameters =>
      PARAMETER_PRESET_KEYS.filter(key =>
        parameters.every(({ presetKey }) => presetKey !== key),
      ).map(key => createPresetParameter(key, context)),

    addParameterWithValue: (parameter, value) =>
      database.runTransaction(async connection => {
        await upsertParameter(connection, parameter);
        await upsertParameterValue(connection, value);
      }),

    deleteParameterWithValue: ({ id, parameterId }) =>
      database.runTransaction(async connection => {
        await deleteParameterValue(connection, id);
        await deleteParameter(connection, parameterId);
      }),
  };
}
