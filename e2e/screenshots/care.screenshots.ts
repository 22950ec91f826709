import { buildCollectionPeriod } from '../../test/builders';
import { defineScreenshots } from './defineScreenshots';

/** Returns steps that open Settings, then press the control named by each translation key. */
function pressFromSettings(...translationKeys) {
  return async ({ pressControl, t }) => {
    for (const key of ['common.settings', ...translationKeys]) {
      await pressControl(t(key));
    }
  };
}

const adult = { scenario: 'adult' };
const empty = { scenario: 'empty' };
const runningCollection = {
  ...adult,
  records: {
    collectionPeriods: [
      buildCollectionPeriod({ startAt: '2027-01-07T08:00:00+01:00' }),
    ],
  },
};
const openTargets = pressFromSettings('settings.targets');
const openCollections = pressFromSettings('settings.collection');
const openCard = pressFromSettings('settings.emergencyCard');
const openGuide = pressFromSettings('settings.guide');

defineScreenshots([
  {
    name: 'targets',
    options: adult,
    isTall: true,
    runSteps: openTargets,
  },
  {
    name: 'targets-error',
    options: empty,
    async runSteps(app) {
      await openTargets(app);
      await app.fillField(app.t('care.targets.minUrineMl'), '0,8');
      await app.pressControl(app.t('common.save'));
    },
  },
  { name: 'collections-empty', options: empty, runSteps: openCollections },
  {
    name: 'collections-finished',
    options: adult,
    isTall: true,
    runSteps: openCollections,
  },
  {
    name: 'collections-nappies',
    options: {
      scenario: 'child',
      records: {
        collectionPeriods: [
          buildCollectionPeriod({ startAt: '2027-01-06T08:00:00+01:00' }),
        ],
      },
    },
    runSteps: ({ pressControl, t }) =>
      pressControl(t('care.collection.resultsReady')),
  },
  {
    name: 'collections-running',
    options: runningCollection,
    runSteps: openCollections,
  },
  {
    name: 'collections-loading',
    options: { ...empty, hang: 'read:collection_periods' },
    runSteps: openCollections,
  },
  {
    name: 'collections-error',
    options: { ...empty, fail: 'read:collection_periods' },
    runSteps: openCollections,
  },
  {
    name: 'collection-form',
    options: empty,
    runSteps: pressFromSettings('settings.collection', 'care.collection.start'),
  },
  { name: 'emergency-card', options: adult, isTall: true, runSteps: openCard },
  { name: 'emergency-card-empty', options: empty, runSteps: openCard },
  {
    name: 'emergency-card-form',
    options: adult,
    isTall: true,
    runSteps: pressFromSettings(
      'settings.emergencyCard',
      'care.emergency.edit',
    ),
  },
  {
    name: 'emergency-card-form-error',
    options: empty,
    async runSteps(app) {
      await openCard(app);
      await app.pressControl(app.t('care.emergency.fillIn'));
      await app.fillField(app.t('care.emergency.teamPhone'), '15/112');
      await app.pressControl(app.t('common.save'));
    },
  },
  {
    name: 'emergency-card-error',
    options: { ...adult, fail: 'read:prescriptions' },
    runSteps: openCard,
  },
  {
    name: 'emergency-card-export',
    options: adult,
    runSteps: pressFromSettings(
      'settings.emergencyCard',
      'care.emergency.pdfTitle',
    ),
  },
  {
    name: 'guide',
    options: empty,
    isTall: true,
    runSteps: pressFromSettings('settings.guide', 'guide.topics.bristol.title'),
  },
  {
    name: 'guide-no-result',
    options: empty,
    async runSteps(app) {
      await openGuide(app);
      await app.fillField(app.t('guide.search'), 'xylophone');
    },
  },
]);
