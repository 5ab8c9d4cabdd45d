import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import type { FlightFormErrors, FlightFormValues } from "@/core/flights/flight-form";

import { getFieldMessage } from "./field-messages";

const MAX_TEXT_LENGTH = 60;

interface DetailFieldsProps {
  values: FlightFormValues;
  errors: FlightFormErrors;
  onChange: (changes: Partial<FlightFormValues>) => void;
}

export function DetailFields({ values, errors, onChange }: DetailFieldsProps): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Optional`}>
      <RowGroup>
        <TextField
          label={t`Flight number`}
          placeholder={t`e.g. LH400`}
          autoCapitalize="characters"
          maxLength={12}
          value={values.flightNumber}
          error={getFieldMessage(errors.flightNumber)}
          onChangeText={(flightNumber) => onChange({ flightNumber })}
        />
        <TextField
          label={t`Airline`}
          placeholder={t`e.g. Lufthansa`}
          autoCapitalize="words"
          maxLength={MAX_TEXT_LENGTH}
          value={values.airline}
          onChangeText={(airline) => onChange({ airline })}
        />
        <TextField
          label={t`Aircraft type`}
          placeholder={t`e.g. Boeing 787-9`}
          autoCapitalize="words"
          maxLength={MAX_TEXT_LENGTH}
          value={values.aircraftType}
          onChangeText={(aircraftType) => onChange({ aircraftType })}
        />
      </RowGroup>
    </Section>
  );
}
