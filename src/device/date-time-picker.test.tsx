import InlinePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/services/date-time-picker";

import { DateTimePicker } from "./date-time-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === "android";
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createProps(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  return {
    mode: "date",
    value: "2025-03-02",
    label: "Date",
    uses24HourClock: true,
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
}

function getNativeProps() {
  return (isAndroid ? openDialog : jest.mocked(InlinePicker)).mock.lastCall![0];
}

function pickDate(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  getNativeProps().onValueChange?.({ nativeEvent }, date);
}

test.each([
  ["date", "2025-03-30"],
  ["time", "02:30"],
] as const)("mode=%s reports an unchanged value=%s", (mode, value) => {
  const props = createProps({ mode, value });
  render(<DateTimePicker {...props} />);
  pickDate(getNativeProps().value);
  expect(props.onChange).toHaveBeenCalledWith(value);
});

test("a pick closes Android's dialog and leaves the iOS picker open", () => {
  const props = createProps();
  render(<DateTimePicker {...props} />);
  pickDate(new Date(2025, 5, 1));
  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("new callbacks do not reopen Android's dialog, which would reset its selection", () => {
  render(<DateTimePicker {...createProps()} />).rerender(<DateTimePicker {...createProps()} />);
  expect(openDialog).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("reports a pick to the latest callback", () => {
  const latestProps = createProps();
  render(<DateTimePicker {...createProps()} />).rerender(<DateTimePicker {...latestProps} />);
  pickDate(new Date(2025, 5, 1));
  expect(latestProps.onChange).toHaveBeenCalledWith("2025-06-01");
});
