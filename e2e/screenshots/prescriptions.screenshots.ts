import type { AppDriver } from '../helpers/appDriver';
import { createPnDiary, lipidPrescription } from '../helpers/nutritionRecords';
import { defineScreenshots } from './defineScreenshots';

async function openList({ pressControl, t }: AppDriver) {
  await pressControl(t('common.settings'));
  await pressControl(t('prescriptions.title'));
}

async function openNewForm(app: AppDriver) {
  await openList(app);
  await app.pressControl(app.t('prescriptions.add'));
}

async function openPrescription(app: AppDriver, product: string) {
  await openList(app);
  await app.pressControl(
    new RegExp(`${product}.*${app.t('prescriptions.phases.active')}`),
  );
}

async function changeLipidBag(app: AppDriver) {
  await openPrescription(app, 'Lipid bag');
  await app.fillField(app.t('prescriptions.form.volume'), '1500');
  await app.pressControl(app.format.weekday(0, 'long'));
  await app.pressControl(app.t('common.save'));
}

defineScreenshots([
  { name: 'prescriptions', options: { scenario: 'adult' }, runSteps: openList },
  {
    name: 'prescriptions-child',
    options: { scenario: 'child' },
    isTall: true,
    runSteps: openList,
  },
  {
    name: 'prescriptions-empty',
    options: { scenario: 'empty' },
    runSteps: openList,
  },
  {
    name: 'prescriptions-error',
    options: { scenario: 'empty', fail: 'read:prescriptions' },
    runSteps: openList,
  },
  {
    name: 'prescriptions-form',
    options: {
      ...createPnDiary('19:12', {
        prescriptions: [{ ...lipidPrescription, reminderMin: 30 }],
      }),
      notifications: 'denied',
    },
    isTall: true,
    runSteps: app => openPrescription(app, 'Lipid bag'),
  },
  {
    name: 'prescriptions-form-as-needed',
    options: { scenario: 'child' },
    runSteps: app => openPrescription(app, 'Saline 0.9%'),
  },
  {
    name: 'prescriptions-form-new',
    options: { scenario: 'empty' },
    isTall: true,
    runSteps: openNewForm,
  },
  {
    name: 'prescriptions-form-errors',
    options: { scenario: 'empty' },
    async runSteps(app) {
      await openNewForm(app);
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'prescriptions-change',
    options: { scenario: 'adult' },
    isTall: true,
    runSteps: changeLipidBag,
  },
  {
    name: 'prescriptions-upcoming',
    options: { scenario: 'adult' },
    async runSteps(app) {
      await changeLipidBag(app);
      await app.pressControl(app.t('prescriptions.change.apply'));
    },
  },
  {
    name: 'prescriptions-delete-change',
    options: { scenario: 'adult' },
    async runSteps(app) {
      await changeLipidBag(app);
      await app.pressControl(app.t('prescriptions.change.apply'));
      await app.pressControl(app.t('prescriptions.phases.upcoming'));
      await app.pressControl(app.t('common.delete'));
    },
  },
  {
    name: 'prescriptions-end',
    options: { scenario: 'adult' },
    async runSteps(app) {
      await openPrescription(app, 'Lipid bag');
      await app.pressControl(app.t('prescriptions.end.action'));
    },
  },
]);
