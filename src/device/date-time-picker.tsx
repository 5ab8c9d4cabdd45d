import InlinePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform } from "react-native";

import { toDeviceLocalTime } from "@/core/time/local-time";
import { COLORS } from "@/lib/colors";
import type { DateTimePickerProps } from "@/services/date-time-picker";

// The picker works on instants in the device's zone. No zone changes its clocks at noon or on this
// date, so every wall-clock value passes through unchanged.
const NEUTRAL_DATE = "2020-01-15";
const NEUTRAL_TIME = "12:00";

function toPickerDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === "date" ? `${value}T${NEUTRAL_TIME}:00` : `${NEUTRAL_DATE}T${value}:00`);
}

function reportPickedDate({ mode, onChange }: DateTimePickerProps, date: Date): void {
  onChange(toDeviceLocalTime(date.getTime())[mode]);
}

/**
 * Opens its dialog once. The library's component opens it again whenever a callback prop changes,
 * which resets the user's selection.
 */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode } = props;
  const closePicker = useEffectEvent((pickedDate?: Date) => {
    props.onClose();
    if (pickedDate) reportPickedDate(props, pickedDate);
  });
  const getInitialOptions = useEffectEvent(() => ({
    value: toPickerDate(props),
    is24Hour: props.uses24HourClock,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, date) => closePicker(date),
      onDismiss: () => closePicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  return (
    <InlinePicker
      mode={props.mode}
      value={toPickerDate(props)}
      onValueChange={(_event, date) => reportPickedDate(props, date)}
      display={props.mode === "date" ? "inline" : "spinner"}
      themeVariant="dark"
      accentColor={COLORS.primary}
      accessibilityLabel={props.label}
    />
  );
}

export const DateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;
