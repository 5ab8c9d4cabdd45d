import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { useServices } from "@/hooks/use-services";
import { useUses24HourClock } from "@/hooks/use-settings";
import { cn } from "@/utils/cn";
import { formatClockTime, formatDate } from "@/utils/format";

import { FieldError } from "./field-error";
import { PressableArea } from "./pressable-area";
import { Text } from "./text";

interface DateTimeFieldProps {
  mode: "date" | "time";
  label: string;
  detail?: string;
  /** YYYY-MM-DD (or a partial date) or HH:MM. */
  value: string | null;
  /** Where the picker starts, if not at `value`. */
  pickerValue?: string;
  /** Follows the value, such as "+1". */
  suffix?: string;
  error?: string;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onChange: (value: string) => void;
}

/** One line of a `RowGroup` that opens the system's picker. */
export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  const { mode, label, detail, value, suffix, error, isOpen, onOpenChange, onChange } = props;
  const { t } = useLingui();
  const { DateTimePicker } = useServices();
  const uses24HourClock = useUses24HourClock();
  const formatValue = (text: string): string =>
    mode === "date"
      ? formatDate(text, { hasWeekday: true })
      : formatClockTime(text, uses24HourClock);
  const valueText = value === null ? t`Set time` : formatValue(value);

  return (
    <View>
      <PressableArea
        aria-label={`${label}, ${valueText} ${suffix ?? ""}`.trim()}
        aria-expanded={isOpen}
        className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 px-4 py-2.5"
        onPress={() => {
          Keyboard.dismiss();
          onOpenChange(!isOpen);
        }}
      >
        <View className="min-w-16 flex-1">
          <Text>{label}</Text>
          {detail && (
            <Text variant="caption" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        <View className="flex-row gap-1 rounded-lg bg-raised px-3 py-1.5">
          <Text
            className={cn(
              value === null ? "text-muted" : "font-mono-medium text-[15px]",
              isOpen && "text-primary",
            )}
          >
            {valueText}
          </Text>
          {suffix ? (
            <Text variant="caption" className="font-mono-medium text-primary">
              {suffix}
            </Text>
          ) : null}
        </View>
      </PressableArea>
      {isOpen && (
        <View className="items-center">
          <DateTimePicker
            mode={mode}
            label={label}
            value={props.pickerValue ?? value ?? "12:00"}
            uses24HourClock={uses24HourClock}
            onChange={onChange}
            onClose={() => onOpenChange(false)}
          />
        </View>
      )}
      {error && (
        <View className="px-4 pb-3">
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}
