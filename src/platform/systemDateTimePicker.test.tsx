import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getSystemDateTimePicker } from './systemDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const pickedDate = new Date('2027-02-01T20:00');
const props = {
  mode: 'time',
  value: new Date('2027-02-01T14:30'),
  localeTag: 'fr-FR',
  uses24HourClock: true,
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function buildPicker(overrides = {}) {
  const { PickerView } = getSystemDateTimePicker();
  return <PickerView {...props} {...overrides} />;
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(buildPicker());
  });

  it('opens a dialog on the given value', () => {
    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: new Date('2027-02-01T14:30'),
      is24Hour: true,
    });
  });

  it('does not reset the dialog on a render with new callbacks', () => {
    screen.rerender(buildPicker({ onChange: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('passes the picked value to the latest callback', () => {
    const onChange = jest.fn();
    screen.rerender(buildPicker({ onChange }));

    getDialogOptions().onValueChange({}, pickedDate);

    expect(onChange).toHaveBeenCalledWith(pickedDate);
  });

  it.each(['onDismiss', 'onError'])(
    'reports %s as a dismissal',
    callbackName => {
      getDialogOptions()[callbackName]();

      expect(props.onDismiss).toHaveBeenCalledTimes(1);
    },
  );

  it('closes the dialog when unmounted', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])('shows the %s mode with the %s display', (mode, expectedDisplay) => {
    render(buildPicker({ mode }));

    expect(screen.root).toHaveProp('display', expectedDisplay);
  });

  it('adds the clock format to the locale', () => {
    render(buildPicker({ uses24HourClock: false }));

    expect(screen.root).toHaveProp('locale', 'fr-FR@hours=h12');
  });

  it('reports the picked value', () => {
    render(buildPicker());

    fireEvent(screen.root, 'valueChange', {}, pickedDate);

    expect(props.onChange).toHaveBeenCalledWith(pickedDate);
  });
});
