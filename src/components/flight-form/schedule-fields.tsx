import { useLingui } from "@lingui/react/macro";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { DateTimeField } from "@/components/ui/date-time-field";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import type { FlightFormErrors, FlightFormValues, FormSchedule } from "@/core/flights/flight-form";
import { ARRIVAL_DAY_OFFSETS } from "@/core/flights/schedule";
import { formatDayOffset } from "@/utils/format";

import { ClockChangeNotice } from "./clock-change-notice";
import { getFieldMessage } from "./field-messages";

type PickerField = "date" | "departureTime" | "arrivalTime";

const DEFAULT_TIME = "12:00";

interface ScheduleFieldsProps {
  values: FlightFormValues;
  errors: FlightFormErrors;
  schedule: FormSchedule;
  onChange: (changes: Partial<FlightFormValues>) => void;
}

export function ScheduleFields({
  values,
  errors,
  schedule,
  onChange,
}: ScheduleFieldsProps): ReactNode {
  const { t } = useLingui();
  const [openField, setOpenField] = useState<PickerField | null>(null);
  const origin = values.departureAirport?.city;
  // A diverted flight keeps its scheduled arrival on the planned destination's clock.
  const destination = (schedule.plannedArrivalAirport ?? values.arrivalAirport)?.city;

  function getFieldProps(
    field: PickerField,
  ): Omit<Parameters<typeof DateTimeField>[0], "mode" | "label"> {
    return {
      value: values[field],
      error: getFieldMessage(errors[field]),
      isOpen: openField === field,
      onOpenChange(isOpen) {
        setOpenField(isOpen ? field : null);
        // A wheel reports nothing until it moves, so the time that it opens on must be the value.
        if (isOpen && values[field] === null)
          onChange({ [field]: values.departureTime ?? DEFAULT_TIME });
      },
      onChange: (value) => onChange({ [field]: value }),
    };
  }

  return (
    <Section title={t`Local times`}>
      <RowGroup>
        <DateTimeField
          mode="date"
          label={t`Date`}
          pickerValue={`${values.date}-01-01`.slice(0, 10)}
          {...getFieldProps("date")}
        />
        <DateTimeField
          mode="time"
          label={t`Departs`}
          detail={origin}
          {...getFieldProps("departureTime")}
        />
        <DateTimeField
          mode="time"
          label={t`Arrives`}
          detail={destination}
          suffix={formatDayOffset(schedule.arrivalDayOffset ?? 0)}
          {...getFieldProps("arrivalTime")}
        />
        {schedule.arrivalDayOffset !== undefined && (
          <View className="gap-2 px-4 py-3">
            <Text variant="caption">{t`Arrival day`}</Text>
            <SegmentedControl
              label={t`Arrival day`}
              options={ARRIVAL_DAY_OFFSETS.map((value) => ({
                value,
                label: formatDayOffset(value) || t`Same`,
              }))}
              value={schedule.arrivalDayOffset}
              onChange={(arrivalDayOffset) => onChange({ arrivalDayOffset })}
            />
          </View>
        )}
        {values.departureTime !== null && (
          <Button
            variant="plain"
            label={t`Clear times`}
            onPress={() => {
              setOpenField(null);
              onChange({ departureTime: null, arrivalTime: null });
            }}
          />
        )}
      </RowGroup>
      <ClockChangeNotice
        city={origin}
        enteredTime={values.departureTime}
        resolved={schedule.departure}
        occurrence={values.departureOccurrence}
        onOccurrenceChange={(departureOccurrence) => onChange({ departureOccurrence })}
      />
      <ClockChangeNotice
        city={destination}
        enteredTime={values.arrivalTime}
        resolved={schedule.arrival}
        occurrence={values.arrivalOccurrence}
        onOccurrenceChange={(arrivalOccurrence) => onChange({ arrivalOccurrence })}
      />
    </Section>
  );
}
