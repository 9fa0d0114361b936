import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { ColorSchemeContext } from '../../styles/theme';
import { AndroidDateTimePicker, IosDateTimePicker } from './dateTimePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2030-06-02T10:00:00Z');

function createProps() {
  const value = new Date('2030-06-01T10:00:00Z');
  return { mode: 'date', value, minimumDate: value, onChange: jest.fn(), onDismiss: jest.fn() };
}

beforeEach(() => jest.clearAllMocks());

test("follows the app's colour scheme on iOS", () => {
  render(
    <ColorSchemeContext value="dark">
      <IosDateTimePicker {...createProps()} />
    </ColorSchemeContext>,
  );

  expect(DateTimePicker.mock.lastCall[0].themeVariant).toBe('dark');
});

test('reports the selected value on iOS', () => {
  const props = createProps();
  render(<IosDateTimePicker {...props} />);

  DateTimePicker.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
});

test("opens Android's dialog once across renders", () => {
  const { rerender } = render(<AndroidDateTimePicker {...createProps()} />);

  rerender(<AndroidDateTimePicker {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("reports the selected value and the dismissal of Android's dialog", () => {
  const props = createProps();
  render(<AndroidDateTimePicker {...props} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
