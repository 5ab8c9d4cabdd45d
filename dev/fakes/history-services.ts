import { importFlights } from "@/core/imports/import-flights";
import { parseFlightLog } from "@/core/imports/parse-flight-log";
import { runStepsSync } from "@/core/steps";
import type { PickedDocument } from "@/services/document-picker";
import type { HistoryServices } from "@/services/history-services";
import type { BaseServices } from "@/services/services";

import { buildSampleLog } from "../sample-log";
import { defineAction, defineCondition } from "./controls";

const documentPickerCondition = defineCondition("documentPicker", "Document picker", [
  "fileInput",
  "sampleLog",
  "cancelled",
]);

defineAction({
  key: "importSampleLog",
  label: "Import a sample log",
  run: (services) =>
    runStepsSync(importFlights(services, runStepsSync(parseFlightLog(buildSampleLog())))),
});

function openFileInput(): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  return new Promise((resolve) => {
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), name: file.name } : null);
    });
    input.click();
  });
}

async function pickDocument(): Promise<PickedDocument | null> {
  const source = documentPickerCondition.get();
  if (source === "fileInput") return openFileInput();
  if (source === "cancelled") return null;
  return { uri: `data:text/csv,${encodeURIComponent(buildSampleLog())}`, name: "sample-log.csv" };
}

export function createFakeHistoryServices(_base: BaseServices): HistoryServices {
  return { documentPicker: { pickDocument } };
}
