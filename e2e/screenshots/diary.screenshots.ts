import { CATEGORIES, type Category } from '../../src/domain/entities/category';
import type { AppDriver } from '../helpers/appDriver';
import { createTodayState } from '../helpers/todayStates';
import { defineScreenshots } from './defineScreenshots';

async function openForm(
  { page, pressControl, t }: AppDriver,
  category: Category,
): Promise<void> {
  await pressControl(t('common.addEntry'));
  await pressControl(t(`common.categoriesShort.${category}`));
  await page
    .getByRole('button', { name: t('common.save'), exact: true })
    .waitFor();
}

defineScreenshots([
  {
    name: 'diary-drink',
    options: { scenario: 'empty' },
    runSteps: app => openForm(app, 'drink'),
  },
  {
    name: 'diary-stool',
    isTall: true,
    options: { scenario: 'adult' },
    runSteps: ({ pressControl, t }) =>
      pressControl(t('diary.stoolOfType', { bristol: 6 })),
  },
  {
    name: 'diary-urine-past-day-error',
    options: { scenario: 'empty' },
    async runSteps(app) {
      await app.pressControl(app.t('today.previousDay'));
      await openForm(app, 'urine');
      await app.fillField(app.t('diary.volume'), '5001');
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'diary-vomit-save-failed',
    options: createTodayState(
      {},
      { enabledCategories: CATEGORIES, weightKg: 9 },
    ),
    async runSteps(app) {
      await openForm(app, 'vomit');
      await app.fillField(app.t('diary.volume'), '30');
      await app.setFaults({ fail: 'write' });
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'diary-nappy',
    options: { scenario: 'child' },
    async runSteps(app) {
      await openForm(app, 'nappy');
      await app.pressControl(app.t('diary.nappy.contents.mixed'));
      await app.fillField(app.t('diary.nappy.weight'), '145');
    },
  },
  {
    name: 'diary-nappy-error',
    options: { scenario: 'child' },
    async runSteps(app) {
      await openForm(app, 'nappy');
      await app.pressControl(app.t('diary.nappy.contents.wet'));
      await app.fillField(app.t('diary.nappy.weight'), '20');
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'diary-qol',
    options: { scenario: 'adult' },
    runSteps: app => openForm(app, 'qol'),
  },
  {
    name: 'diary-qol-error',
    options: { scenario: 'empty' },
    async runSteps({ pressControl, setFaults, t }) {
      await pressControl(t('common.addEntry'));
      await setFaults({ fail: 'read:qol_entries' });
      await pressControl(t('common.categoriesShort.qol'));
    },
  },
  {
    name: 'diary-qol-new',
    options: { scenario: 'empty' },
    runSteps: app => openForm(app, 'qol'),
  },
  {
    name: 'diary-qol-incomplete',
    options: { scenario: 'empty' },
    async runSteps(app) {
      await openForm(app, 'qol');
      await app.pressControl(`${app.t('diary.qol.dimensions.fatigue')} 2`);
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'diary-qol-replace',
    options: { scenario: 'adult' },
    async runSteps(app) {
      await openForm(app, 'qol');
      await app.pressControl(`${app.t('common.date')}, `);
      await app.fillPicker('2027-01-07');
      await app.pressControl(app.t('common.done'));
      await app.pressControl(app.t('common.save'));
    },
  },
]);
