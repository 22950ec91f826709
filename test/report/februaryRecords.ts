// Builders whose first parameter is a day of February 2027.
import {
  buildIntakeOutput,
  buildNutritionEntry,
  buildParameterValue,
} from '../builders';

function toDate(day) {
  return `2027-02-${String(day).padStart(2, '0')}`;
}

function toTimestamp(day) {
  return `${toDate(day)}T09:00:00+01:00`;
}

export function buildInfusionOn(day, givenMl, overrides = {}) {
  return buildNutritionEntry({ date: toDate(day), givenMl, ...overrides });
}

export function buildFluidOn(day, kind, volumeMl, overrides = {}) {
  return buildIntakeOutput({
    at: toTimestamp(day),
    kind,
    volumeMl,
    ...overrides,
  });
}

export function buildWeightOn(day, value) {
  return buildParameterValue({ at: toTimestamp(day), value });
}
