import { useForm, useStore } from "@tanstack/react-form";
import { useEffect, useEffectEvent, useState } from "react";

import type { Flight } from "@/core/flights/flight";
import {
  includeDependentChanges,
  evaluateFlightForm,
  type FlightFormErrors,
  type FlightFormValues,
  type FormSchedule,
} from "@/core/flights/flight-form";
import { createFlight, updateFlight } from "@/core/flights/save-flight";

import { useAction } from "./use-action";
import { useDiscardGuard } from "./use-discard-guard";
import { useSaveConfirmations } from "./use-save-confirmations";
import { useServices } from "./use-services";

export interface FlightFormOptions {
  initialValues: FlightFormValues;
  /** The flight being edited. */
  flight?: Flight;
  onSaved: (flightId: string) => void;
}

interface FlightFormState {
  values: FlightFormValues;
  errors: FlightFormErrors;
  schedule: FormSchedule;
  /** Save has been pressed at least once. */
  isSubmitted: boolean;
  isSaving: boolean;
  changeValues: (changes: Partial<FlightFormValues>) => void;
  submit: () => void;
}

export function useFlightForm({
  initialValues,
  flight,
  onSaved,
}: FlightFormOptions): FlightFormState {
  const services = useServices();
  const confirmSave = useSaveConfirmations();
  const [savedFlightId, setSavedFlightId] = useState<string | null>(null);

  const form = useForm({
    defaultValues: initialValues,
    async onSubmit({ value }) {
      const { input } = evaluateFlightForm(value, flight);
      if (!input || !(await confirmSave(input, flight))) return;
      if (flight) updateFlight(services.database, flight.id, input);
      setSavedFlightId(flight?.id ?? createFlight(services, input));
    },
  });
  const save = useAction(() => form.handleSubmit());
  const { values, isDirty, submissionAttempts } = useStore(form.store, (state) => state);
  const { errors, schedule } = evaluateFlightForm(values, flight);
  const isSubmitted = submissionAttempts > 0;

  useDiscardGuard(isDirty && savedFlightId === null);
  // An effect, so that the guard is lifted before the screen closes.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedFlightId) handleSaved(savedFlightId);
  }, [savedFlightId]);

  function changeValues(changes: Partial<FlightFormValues>): void {
    for (const [field, value] of Object.entries(includeDependentChanges(changes))) {
      form.setFieldValue(field as keyof FlightFormValues, value);
    }
  }

  return {
    values,
    // Missing values are pointed out after Save; contradictory times at once.
    errors: isSubmitted ? errors : (schedule.errors ?? {}),
    schedule,
    isSubmitted,
    isSaving: save.isPending || savedFlightId !== null,
    changeValues,
    submit: save.run,
  };
}
