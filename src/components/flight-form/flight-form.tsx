import { useLingui } from "@lingui/react/macro";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import type { Airport } from "@/core/airports/airport";
import { useFlightForm, type FlightFormOptions } from "@/hooks/use-flight-form";

import { AirportSearch } from "./airport-search";
import { AirportSlots, type AirportField } from "./airport-slots";
import { DetailFields } from "./detail-fields";
import { getErrorSummary, getFieldMessage } from "./field-messages";
import { RoutePreview } from "./route-preview";
import { ScheduleFields } from "./schedule-fields";

/** The body of Add by airport and of Edit. */
export function FlightForm(options: FlightFormOptions): ReactNode {
  const { t } = useLingui();
  const { values, errors, schedule, changeValues, submit, isSubmitted, isSaving } =
    useFlightForm(options);
  const { departureAirport, arrivalAirport } = values;
  const [searchField, setSearchField] = useState<AirportField | null>(
    departureAirport ? null : "departureAirport",
  );

  function selectAirport(field: AirportField, airport: Airport): void {
    changeValues({ [field]: airport });
    const otherField = field === "departureAirport" ? "arrivalAirport" : "departureAirport";
    setSearchField(values[otherField] ? null : otherField);
  }

  const footer = (
    <>
      {/* A field with an error can be scrolled out of view when Save is pressed. */}
      {isSubmitted && <FieldError message={getErrorSummary(errors)} />}
      <Button label={t`Save`} isLoading={isSaving} onPress={submit} />
    </>
  );

  return (
    <ScrollScreen footer={searchField ? undefined : footer}>
      <View className="gap-2">
        <AirportSlots
          values={values}
          errors={errors}
          activeField={searchField}
          onSelectField={(field) => setSearchField(field === searchField ? null : field)}
          onSwap={() =>
            changeValues({ departureAirport: arrivalAirport, arrivalAirport: departureAirport })
          }
        />
        <FieldError message={getFieldMessage(errors.departureAirport ?? errors.arrivalAirport)} />
        {!searchField && departureAirport && arrivalAirport && (
          <RoutePreview
            departureAirport={departureAirport}
            arrivalAirport={arrivalAirport}
            durationMin={schedule.durationMin ?? null}
          />
        )}
      </View>
      {searchField ? (
        <AirportSearch
          label={searchField === "departureAirport" ? t`Departure airport` : t`Arrival airport`}
          onSelect={(airport) => selectAirport(searchField, airport)}
        />
      ) : (
        <>
          <ScheduleFields
            values={values}
            errors={errors}
            schedule={schedule}
            onChange={changeValues}
          />
          <DetailFields values={values} errors={errors} onChange={changeValues} />
        </>
      )}
    </ScrollScreen>
  );
}
