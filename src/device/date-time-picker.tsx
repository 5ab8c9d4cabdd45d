import NativeDateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { toDeviceLocalTime } from "@/core/time/local-time";
import { COLORS } from "@/lib/colors";
import type { DateTimePickerProps } from "@/services/date-time-picker";

// The picker works on instants in the device's zone. No zone changes its clocks at noon or on this
// date, so every wall-clock value passes through unchanged.
const NEUTRAL_DATE = "2020-01-15";
const NEUTRAL_TIME = "12:00";

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, label, uses24HourClock, onChange, onClose } = props;
  const pickerValue = new Date(
    mode === "date" ? `${value}T${NEUTRAL_TIME}:00` : `${NEUTRAL_DATE}T${value}:00`,
  );

  function handleValueChange(_event: unknown, date: Date): void {
    // Android's dialog has closed by now, and would reopen if it were rendered with the new value.
    if (Platform.OS === "android") onClose();
    onChange(toDeviceLocalTime(date.getTime())[mode]);
  }

  const sharedProps = { mode, value: pickerValue, onValueChange: handleValueChange };
  return Platform.OS === "android" ? (
    <NativeDateTimePicker {...sharedProps} is24Hour={uses24HourClock} onDismiss={onClose} />
  ) : (
    <NativeDateTimePicker
      {...sharedProps}
      display={mode === "date" ? "inline" : "spinner"}
      themeVariant="dark"
      accentColor={COLORS.primary}
      accessibilityLabel={label}
    />
  );
}
