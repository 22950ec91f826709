import { buildBackupJson } from '../../../test/backup/backupFiles';
import { createDiary, restoreBackup } from '../../../test/backup/diaryState';
import { buildParameter, buildParameterValue } from '../../../test/builders';
import { assignPresetKeys } from './assignPresetKeys';

it.each([
  ['weight', 'kg', 'weight', 'kg'],
  ['Poids', 'KG', 'weight', 'kg'],
  ['temperature', 'F', 'temperature', '°F'],
  ['weight', 'lb', null, 'lb'],
  ['Waist', 'cm', null, 'cm'],
])(
  'gives "%s" in %s the preset %s in %s',
  (name, unit, expectedKey, expectedUnit) => {
    const parameters = assignPresetKeys([
      buildParameter({ name, unit, presetKey: null }),
    ]);

    expect(parameters).toMatchObject([
      { presetKey: expectedKey, unit: expectedUnit },
    ]);
  },
);

it('assigns a preset only once', () => {
  const parameters = assignPresetKeys([
    buildParameter({ presetKey: null }),
    buildParameter({ name: 'Poids', presetKey: null }),
  ]);

  expect(parameters.map(({ presetKey }) => presetKey)).toEqual([
    'weight',
    null,
  ]);
});

it('leaves a preset with the parameter that already has it', () => {
  const parameters = assignPresetKeys([
    buildParameter({ presetKey: null }),
    buildParameter({ presetKey: 'weight' }),
  ]);

  expect(parameters.map(({ presetKey }) => presetKey)).toEqual([
    null,
    'weight',
  ]);
});

it('makes a restored "weight" parameter the source of the latest weight', async () => {
  const app = await createDiary();
  const backup = buildBackupJson({
    parameters: [{ id: 'weight', name: 'weight', unit: 'kg', archived: false }],
    parameterValues: [buildParameterValue({ value: 48 })],
  });

  await restoreBackup(app, backup);

  expect(await app.services.profile.findLatestWeightKg()).toBe(48);
});
