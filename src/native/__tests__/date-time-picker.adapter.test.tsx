import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../../core/services/views';
import { AndroidDateTimePicker, IosDateTimePicker } from '../date-time-picker.adapter';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const INITIAL_VALUE = new Date('2027-01-08T10:00:00+07:00');
const SELECTED_DATE = new Date('2027-01-07T10:00:00+07:00');
const SELECTED_TIME = new Date('2027-01-07T23:30:00+07:00');

function buildProps(mode: DateTimePickerProps['mode'] = 'datetime'): DateTimePickerProps {
  return {
    mode,
    initialValue: INITIAL_VALUE,
    languageCode: 'vi',
    confirmLabel: 'Xong',
    cancelLabel: 'Hủy',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const getLastDialog = (): AndroidNativeProps => openDialog.mock.calls.flat().slice(-1)[0];

  function selectValue(value: Date): void {
    const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 420 } };
    act(() => getLastDialog().onValueChange?.(event, value));
  }

  it('opens a date dialog in Vietnam time', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    expect(getLastDialog()).toMatchObject({
      mode: 'date',
      value: INITIAL_VALUE,
      timeZoneName: 'Asia/Ho_Chi_Minh',
      positiveButton: { label: 'Xong' },
      negativeButton: { label: 'Hủy' },
    });
  });

  it('confirms after the date dialog in date mode', () => {
    const props = buildProps('date');
    render(<AndroidDateTimePicker {...props} />);

    selectValue(SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it('opens a 24-hour time dialog on the selected date in datetime mode', () => {
    render(<AndroidDateTimePicker {...buildProps('datetime')} />);

    selectValue(SELECTED_DATE);

    expect(getLastDialog()).toMatchObject({ mode: 'time', value: SELECTED_DATE, is24Hour: true });
  });

  it('confirms only the result of the time dialog in datetime mode', () => {
    const props = buildProps('datetime');
    render(<AndroidDateTimePicker {...props} />);

    selectValue(SELECTED_DATE);
    selectValue(SELECTED_TIME);

    expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[SELECTED_TIME]]);
  });

  it('does not reopen the dialog when its parent renders with new callbacks and a new Date', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.rerender(
      <AndroidDateTimePicker {...buildProps()} initialValue={new Date(INITIAL_VALUE)} />,
    );

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog is dismissed', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    getLastDialog().onDismiss?.();

    expect(props.onCancel).toHaveBeenCalled();
  });

  it('cancels when the dialog fails to open', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    getLastDialog().onError?.(new Error('not attached to an Activity'));

    expect(props.onCancel).toHaveBeenCalled();
  });

  it('dismisses an open dialog without a callback when it unmounts', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    screen.unmount();
    getLastDialog().onDismiss?.();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onCancel).not.toHaveBeenCalled();
  });
});

describe('iOS', () => {
  it.each([
    ['vi', 'vi'],
    ['en', 'en_GB'],
  ])('shows Vietnam time for language %s in the 24-hour locale %s', (languageCode, locale) => {
    render(<IosDateTimePicker {...buildProps()} languageCode={languageCode} />);

    expect(screen.root.findByProps({ display: 'spinner' }).props).toMatchObject({
      value: INITIAL_VALUE,
      timeZoneName: 'Asia/Ho_Chi_Minh',
      locale,
    });
  });

  it('confirms the last value of the wheels', () => {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.root.findByProps({ display: 'spinner' }), 'valueChange', {}, SELECTED_TIME);
    fireEvent.press(screen.getByRole('button', { name: 'Xong' }));

    expect(jest.mocked(props.onConfirm).mock.calls).toEqual([[SELECTED_TIME]]);
  });

  it('cancels from its button', () => {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Hủy' }));

    expect(props.onCancel).toHaveBeenCalled();
  });
});
