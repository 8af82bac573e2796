import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DatePicker } from '@/adapters/DatePicker';
import type { DatePickerProps } from '@/types/datePicker';

import { describeOnPlatform } from './describeOnPlatform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const PICKED_DAY = new Date('2027-01-19T09:00');
const PICKED_TIME = new Date('2027-01-19T14:30');

const props: DatePickerProps = {
  mode: 'datetime',
  label: 'Start',
  value: new Date('2027-01-21T09:00'),
  weekStart: 1,
  uses24HourClock: true,
  accentColor: '#2A66A6',
  isInSheet: false,
  onChange: jest.fn(),
  onClose: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
});

describeOnPlatform('ios', () => {
  const getPickerProps = () => jest.mocked(DateTimePicker).mock.lastCall[0];

  test.each([
    [393, 'inline'],
    [320, 'compact'],
  ])('a window %d points wide shows the %s picker', async (width, display) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } });
    await render(<DatePicker {...props} />);
    expect(getPickerProps()).toMatchObject({ display, mode: 'datetime', value: props.value });
  });

  test.each([
    ['datetime', 393, 'spinner'],
    ['date', 320, 'spinner'],
    ['date', 393, 'inline'],
  ])('in a sheet, a %s picker %d points wide needs no popover', async (mode, width, display) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } });
    await render(<DatePicker {...props} mode={mode} isInSheet />);
    expect(getPickerProps().display).toBe(display);
  });

  test('a change is reported without closing the picker', async () => {
    await render(<DatePicker {...props} />);
    getPickerProps().onValueChange({}, PICKED_TIME);
    expect(props.onChange).toHaveBeenCalledWith(PICKED_TIME);
    expect(props.onClose).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  const confirmDialog = (date: Date) => act(() => getDialogOptions().onValueChange({}, date));

  test('the date dialog opens with the value and the week start', async () => {
    await render(<DatePicker {...props} />);
    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: props.value,
      firstDayOfWeek: 1,
    });
  });

  test('date mode finishes after the date dialog', async () => {
    await render(<DatePicker {...props} mode="date" />);
    await confirmDialog(PICKED_DAY);
    expect(props.onChange).toHaveBeenCalledWith(PICKED_DAY);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('datetime mode opens the time dialog on the picked day', async () => {
    await render(<DatePicker {...props} />);
    await confirmDialog(PICKED_DAY);
    expect(getDialogOptions()).toMatchObject({ mode: 'time', value: PICKED_DAY, is24Hour: true });
  });

  test('datetime mode reports one change, after the time dialog', async () => {
    await render(<DatePicker {...props} />);
    await confirmDialog(PICKED_DAY);
    await confirmDialog(PICKED_TIME);
    expect(jest.mocked(props.onChange).mock.calls).toEqual([[PICKED_TIME]]);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('cancelling the time dialog discards the picked day', async () => {
    await render(<DatePicker {...props} />);
    await confirmDialog(PICKED_DAY);
    getDialogOptions().onDismiss();
    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('a dialog that fails to open closes the picker', async () => {
    await render(<DatePicker {...props} />);
    getDialogOptions().onError(new Error('Not attached to an activity'));
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('a render with new props does not reset the open dialog', async () => {
    await render(<DatePicker {...props} />);
    await screen.rerender(
      <DatePicker {...props} value={new Date(props.value)} onChange={jest.fn()} />,
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the open dialog', async () => {
    await render(<DatePicker {...props} />);
    await screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
