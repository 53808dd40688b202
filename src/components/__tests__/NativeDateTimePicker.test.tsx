import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/i18n';

import { DateField, TimeField } from '..';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="native-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

function openPicker(field) {
  render(field);
  fireEvent.press(screen.getByRole('button'));
}

describe('on iOS', () => {
  it('confirms the selected local date with Done', () => {
    const onChange = jest.fn();
    openPicker(<DateField label="Birthday" value="2022-03-04" onChange={onChange} />);

    fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, new Date(2021, 11, 31, 23, 30));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange.mock.calls).toEqual([['2021-12-31']]);
  });

  it('discards the selection when the sheet is closed', () => {
    const onChange = jest.fn();
    openPicker(<DateField label="Birthday" value="2022-03-04" onChange={onChange} />);

    fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, new Date(2021, 11, 31));
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onChange).not.toHaveBeenCalled();
  });

  it('starts an empty field within its date range', () => {
    const onChange = jest.fn();
    openPicker(<DateField label="Birthday" value={null} maxDate="2020-05-01" onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2020-05-01');
  });
});

describe('on Android', () => {
  let platformOverride;
  beforeEach(() => {
    platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
  });
  afterEach(() => platformOverride.restore());

  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('includes the whole first and last day in the range', () => {
    openPicker(
      <DateField label="Start" value="2027-01-09" minDate="2027-01-01" maxDate="2027-01-09" onChange={jest.fn()} />,
    );

    expect(getDialogOptions()).toMatchObject({
      minimumDate: new Date(2027, 0, 1),
      maximumDate: new Date(2027, 0, 9, 23, 59, 59),
    });
  });

  it('confirms the selected wall-clock time', () => {
    const onChange = jest.fn();
    openPicker(<TimeField label="Time" value="08:00" onChange={onChange} />);

    act(() => getDialogOptions().onValueChange({}, new Date(2027, 0, 9, 18, 5)));

    expect(onChange).toHaveBeenCalledWith('18:05');
  });

  it('does not reopen the dialog on a re-render', () => {
    openPicker(<TimeField label="Time" value="08:00" onChange={jest.fn()} />);

    screen.rerender(<TimeField label="Time" value="08:00" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('opens again after a dismissal', () => {
    openPicker(<TimeField label="Time" value="08:00" onChange={jest.fn()} />);

    act(() => getDialogOptions().onDismiss());
    fireEvent.press(screen.getByRole('button'));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });
});
