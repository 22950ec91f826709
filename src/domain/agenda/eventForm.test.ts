import { buildEvent } from '../../../test/builders';
import {
  createEditFormSchema,
  eventFormSchema,
  getEditFormValues,
  getNewEventFormValues,
} from './eventForm';

const validValues = {
  ...getNewEventFormValues(new Date('2027-02-10T10:00:00+01:00')),
  title: 'Clinic',
};

function listErrors(overrides, schema = eventFormSchema) {
  const { error } = schema.safeParse({ ...validValues, ...overrides });
  return error.issues.map(({ path, message }) => `${path}: ${message}`);
}

it.each([
  [{ title: ' ' }, 'title: validation.required'],
  [{ reminderMin: '1,5' }, 'reminderMin: validation.wholeNumber'],
  [{ reminderMin: '43201' }, 'reminderMin: validation.reminderOffsetRange'],
  [
    { repeat: 'interval', intervalDays: '' },
    'intervalDays: validation.required',
  ],
  [
    { repeat: 'interval', intervalDays: '0' },
    'intervalDays: validation.repeatIntervalRange',
  ],
  [
    { repeat: 'weekly', repeatWeekdays: [] },
    'repeatWeekdays: validation.weekdays',
  ],
  [
    { repeat: 'daily', endDate: '2027-02-09' },
    'endDate: validation.endBeforeStart',
  ],
  [
    { repeat: 'weekly', repeatWeekdays: [1], endDate: '2027-02-12' },
    'endDate: agenda.form.noOccurrence',
  ],
])('rejects %j', (overrides, expectedError) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

it('ignores the repeat fields of a single event', () => {
  const values = {
    ...validValues,
    intervalDays: 'x',
    repeatWeekdays: [],
    endDate: '2020-01-01',
  };

  expect(eventFormSchema.parse(values)).toMatchObject({
    repeatIntervalDays: null,
    repeatWeekdays: null,
    endDate: null,
  });
});

it('keeps every field of an event that is saved unchanged', () => {
  const event = buildEvent({
    repeat: 'daily',
    repeatIntervalDays: 3,
    endDate: '2027-03-01',
    place: 'Home',
    reminderMin: 0,
    suggestionKey: 'lineLock',
    notes: 'Left lumen',
  });
  const { id, notificationIds, ...expectedValues } = event;

  expect(
    eventFormSchema.parse(getEditFormValues({ event, at: event.at })),
  ).toEqual(expectedValues);
});

it('rejects moving a series onto its previous occurrence', () => {
  const event = buildEvent({ at: '2027-02-01T20:00', repeat: 'daily' });
  const schema = createEditFormSchema({ event, at: '2027-02-10T20:00' });

  expect(listErrors({ date: '2027-02-09' }, schema)).toEqual([
    'date: agenda.form.overlapsPrevious',
  ]);
});

it('proposes tomorrow late in the evening', () => {
  expect(
    getNewEventFormValues(new Date('2027-02-10T23:45:00+01:00')),
  ).toMatchObject({ date: '2027-02-11', time: '01:00' });
});
