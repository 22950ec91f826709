import { buildActiveInfusion } from '../../test/builders';
import type { AppDriver } from '../helpers/appDriver';
import {
  buildLipidEntry,
  buildLipidInfusion,
  createPnDiary,
  lipidPrescription,
  PN_STATES,
} from '../helpers/nutritionRecords';
import { defineScreenshots } from './defineScreenshots';

const twoBags = [
  lipidPrescription,
  {
    ...lipidPrescription,
    id: 'day',
    product: 'Daytime electrolyte bag',
    volumeMl: 1000,
    hoursStart: '10:00',
    hoursEnd: '14:00',
  },
];

async function openPnForm({ getText, t }: AppDriver) {
  await getText(t('common.categories.PN')).click();
}

async function selectThursday({ pressControl, format }: AppDriver) {
  await pressControl(format.longDate('2027-01-07'));
}

async function pressFinish({ pressControl, t }: AppDriver) {
  await pressControl(t('nutrition.timer.finish.PN'));
}

async function fillLastNight(
  { getText, fillField, t }: AppDriver,
  givenText: string,
) {
  await getText(t('nutrition.lastNight')).click();
  await fillField(t('nutrition.form.given'), givenText);
}

defineScreenshots([
  ...Object.entries(PN_STATES).map(([state, options]) => ({
    name: `nutrition-card-${state}`,
    options,
    isTall: true,
  })),
  {
    name: 'nutrition-card-not-recorded',
    isTall: true,
    options: PN_STATES.yesterday,
    runSteps: selectThursday,
  },
  {
    name: 'nutrition-card-past-running',
    isTall: true,
    options: PN_STATES.morning,
    runSteps: selectThursday,
  },
  {
    name: 'nutrition-card-second-due',
    isTall: true,
    options: createPnDiary('09:40', {
      prescriptions: twoBags.map(bag => ({ ...bag, startDate: '2027-01-08' })),
    }),
  },
  {
    name: 'nutrition-card-second-not-recorded',
    isTall: true,
    options: createPnDiary('09:40', { prescriptions: twoBags }),
    runSteps: selectThursday,
  },
  {
    name: 'nutrition-card-two-running',
    options: createPnDiary('23:15', {
      activeInfusions: [
        buildLipidInfusion('2027-01-08T20:00:00+01:00'),
        buildActiveInfusion({
          type: 'EN',
          product: 'Overnight feed',
          prescribedMl: 500,
          startAt: '2027-01-08T22:30:00+01:00',
        }),
      ],
    }),
  },
  {
    name: 'nutrition-card-child',
    isTall: true,
    options: { scenario: 'child' },
  },
  {
    name: 'nutrition-card-child-past',
    options: { scenario: 'child' },
    runSteps: selectThursday,
  },
  {
    name: 'nutrition-form',
    options: PN_STATES.yesterday,
    isTall: true,
    runSteps: app => fillLastNight(app, '1800'),
  },
  { name: 'nutrition-form-due', options: PN_STATES.due, runSteps: openPnForm },
  {
    name: 'nutrition-form-excess',
    options: PN_STATES.yesterday,
    async runSteps(app) {
      await fillLastNight(app, '2500');
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'nutrition-form-skipped',
    options: PN_STATES.yesterday,
    runSteps: app => fillLastNight(app, '0'),
  },
  {
    name: 'nutrition-form-errors',
    options: { scenario: 'empty' },
    async runSteps(app) {
      await openPnForm(app);
      await app.fillField(app.t('nutrition.form.given'), '1,5');
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'nutrition-form-day-error',
    isTall: true,
    options: PN_STATES.yesterday,
    async runSteps(app) {
      await fillLastNight(app, '1800');
      await app.setFaults({ fail: 'read:prescriptions' });
      await app.page
        .getByRole('radio', { name: app.t('common.today') })
        .click();
      await app
        .getText(app.t('nutrition.form.dayLoadFailed'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'nutrition-form-edit',
    options: createPnDiary('19:12', {
      nutritionEntries: [
        {
          ...buildLipidEntry('2027-01-08', 1800),
          rateMlH: 166.5,
          notes: 'Pump alarm near the end',
        },
      ],
    }),
    isTall: true,
    async runSteps(app) {
      await openPnForm(app);
      await app.pressControl(app.t('nutrition.form.alreadyRecorded'));
    },
  },
  {
    name: 'nutrition-form-already-recorded',
    options: { scenario: 'adult' },
    runSteps: openPnForm,
  },
  {
    name: 'nutrition-form-bolus',
    options: { scenario: 'child' },
    isTall: true,
    async runSteps({ getText, pressControl, t }) {
      await getText('Bolus feed').click();
      await pressControl(t('nutrition.form.alreadyRecorded'));
      await pressControl('Bolus feed');
    },
  },
  {
    name: 'nutrition-form-still-running',
    options: PN_STATES.morning,
    async runSteps({ pressControl, t }) {
      await pressControl(t('common.addEntry'));
      await pressControl(t('common.categoriesShort.PN'));
      await pressControl(t('common.save'));
    },
  },
  {
    name: 'nutrition-finish',
    options: PN_STATES.morning,
    runSteps: pressFinish,
  },
  {
    name: 'nutrition-finish-forgotten',
    options: PN_STATES.overdue,
    runSteps: pressFinish,
  },
  {
    name: 'nutrition-timer',
    options: { ...PN_STATES.running, notifications: 'denied' },
    runSteps: ({ getText }) => getText('Lipid bag').click(),
  },
]);
