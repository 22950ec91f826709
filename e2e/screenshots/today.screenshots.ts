import { buildIntakeOutput, buildProfile } from '../../test/builders';
import { createTodayState, EVERYDAY_STATES } from '../helpers/todayStates';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots([
  { name: 'today', options: createTodayState() },
  { name: 'today-empty', options: { scenario: 'empty' } },
  { name: 'today-adult', options: { scenario: 'adult' }, isTall: true },
  { name: 'today-child', options: { scenario: 'child' }, isTall: true },
  ...EVERYDAY_STATES.map(({ name, setup }) => ({
    name: `today-${name.replaceAll(' ', '-')}`,
    options: setup,
  })),
  {
    name: 'today-child-targets',
    options: {
      scenario: 'child',
      records: {
        profile: buildProfile({
          alias: 'Noé',
          enabledCategories: ['PN', 'drink', 'nappy'],
          createdAt: '2027-01-06T09:00:00+01:00',
          minUrineMl: 250,
          maxStoolMl: 100,
        }),
      },
    },
  },
  {
    name: 'today-above-targets',
    options: createTodayState({}, { maxStoolMl: 250, maxOtherDrinksMl: 200 }),
  },
  {
    name: 'today-past-day',
    options: { scenario: 'adult' },
    async runSteps({ pressControl, fillPicker, t }) {
      await pressControl(t('today.chooseDay'));
      await fillPicker('2026-12-30');
      await pressControl(t('common.done'));
    },
  },
  {
    name: 'today-no-volume',
    options: {
      scenario: 'empty',
      records: {
        intakeOutputs: [
          buildIntakeOutput({
            kind: 'stool',
            at: '2027-01-08T08:00:00+01:00',
            volumeMl: null,
          }),
        ],
      },
    },
  },
  {
    name: 'today-quick-add',
    options: createTodayState(),
    async runSteps({ pressControl, t }) {
      await pressControl(
        t('today.quickAdd', {
          amount: '+250',
          name: t('common.drinkTypes.water'),
        }),
      );
    },
  },
  {
    name: 'today-chooser',
    options: { scenario: 'child' },
    runSteps: ({ pressControl, t }) => pressControl(t('common.addEntry')),
  },
  {
    name: 'today-loading',
    options: { scenario: 'empty', hang: 'read:intake_outputs' },
  },
  {
    name: 'today-error',
    options: { scenario: 'empty', fail: 'read:intake_outputs' },
  },
]);
