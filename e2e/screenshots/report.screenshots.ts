import { DEFAULT_REPORT_SECTIONS } from '../../src/domain/report/reportOptions';
import type { AppDriver } from '../helpers/appDriver';
import { defineScreenshots } from './defineScreenshots';

async function openReport({ pressControl, t }: AppDriver) {
  await pressControl(t('common.report'));
}

async function startPdf(app: AppDriver) {
  await openReport(app);
  await app.pressControl(app.t('report.createPdf'));
}

async function createPdf(app: AppDriver) {
  await startPdf(app);
  await app
    .getText(app.t('report.detail.privacyTitle'))
    .waitFor({ timeout: 60_000 });
}

defineScreenshots([
  {
    name: 'report',
    options: { scenario: 'adult' },
    isTall: true,
    runSteps: openReport,
  },
  {
    name: 'report-no-entries',
    options: { scenario: 'empty' },
    runSteps: openReport,
  },
  {
    name: 'report-loading',
    options: { scenario: 'empty', hang: 'read:from_date' },
    runSteps: openReport,
  },
  {
    name: 'report-load-error',
    options: { scenario: 'empty', fail: 'read:from_date' },
    runSteps: openReport,
  },
  {
    name: 'report-range-error',
    options: { scenario: 'adult' },
    async runSteps(app) {
      await openReport(app);
      await app.pressControl(app.t('report.period.custom'));
      await app.pressControl(new RegExp(`^${app.t('report.period.from')}, `));
      await app.fillPicker('2026-01-01');
      await app.pressControl(app.t('common.done'));
    },
  },
  {
    name: 'report-no-section',
    options: { scenario: 'empty' },
    async runSteps(app) {
      await openReport(app);
      for (const section of DEFAULT_REPORT_SECTIONS) {
        await app.pressControl(app.t(`report.sections.${section}`));
      }
      await app.pressControl(app.t('report.createPdf'));
    },
  },
  {
    name: 'report-progress',
    options: { scenario: 'adult', hang: 'pdf' },
    runSteps: startPdf,
  },
  {
    name: 'report-failure',
    options: { scenario: 'adult', fail: 'pdf' },
    runSteps: startPdf,
  },
  { name: 'report-ready', options: { scenario: 'adult' }, runSteps: createPdf },
  {
    name: 'report-history',
    options: { scenario: 'adult' },
    isTall: true,
    async runSteps(app) {
      await createPdf(app);
      await app.pressControl(app.t('common.back'));
    },
  },
  {
    name: 'report-delete',
    options: { scenario: 'empty' },
    async runSteps(app) {
      await createPdf(app);
      await app.pressControl(app.t('report.detail.delete'));
    },
  },
  {
    name: 'report-csv',
    options: { scenario: 'adult' },
    async runSteps(app) {
      await openReport(app);
      await app.pressControl(app.t('report.csv.export'));
    },
  },
]);
