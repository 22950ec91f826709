import { screen } from '@testing-library/react-native';
import { createFakeDateTimePicker } from '../../test/fakes/fakeDateTimePicker';
import { renderScreens } from '../../test/renderScreens';
import { pressButton, typeText } from '../../test/userActions';
import { DateTimePicker } from './DateTimePicker';

async function openPicker(props, presentation = 'inline') {
  const onChange = jest.fn();
  const PickerScreen = () => (
    <DateTimePicker
      isVisible
      label="Start"
      onChange={onChange}
      onClose={() => {}}
      {...props}
    />
  );
  await renderScreens(
    { PickerScreen },
    { dateTimePicker: { ...createFakeDateTimePicker(), presentation } },
  );
  return onChange;
}

it('reports only the last value of an inline picker, on Done', async () => {
  const onChange = await openPicker({ mode: 'date', value: '2027-02-01' });
  await typeText('Start picker', '2027-02-02');
  await typeText('Start picker', '2027-02-03');
  await pressButton('Done');

  expect(onChange.mock.calls).toEqual([['2027-02-03']]);
});

it('reports the value of a dialog at once', async () => {
  const onChange = await openPicker({ mode: 'time', value: '20:00' }, 'dialog');
  await typeText('Start picker', '02:30');

  expect(onChange.mock.calls).toEqual([['02:30']]);
});

it.each([
  ['its value', { mode: 'date', value: '2027-02-01' }, '2027-02-01'],
  ['the current time when empty', { mode: 'time', value: '' }, '14:30'],
  [
    'a minimum date in the future',
    { mode: 'date', value: '', minimumDate: '2027-03-01' },
    '2027-03-01',
  ],
  [
    'a value after the maximum date',
    { mode: 'date', value: '2027-02-11', maximumDate: '2027-02-10' },
    '2027-02-11',
  ],
])('opens on %s', async (_description, props, expectedText) => {
  await openPicker(props);

  expect(screen.getByLabelText('Start picker')).toHaveDisplayValue(
    expectedText,
  );
});
