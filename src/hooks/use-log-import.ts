import { plural } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";

import { importFlights, previewImport, type ImportPreview } from "@/core/imports/import-flights";
import type { FlightLog } from "@/core/imports/parse-flight-log";
import { preloadImportData, readLogFile } from "@/core/imports/read-log-file";
import { runSteps } from "@/core/steps";
import { showSuccessToast } from "@/lib/toast";

import { useAction } from "./use-action";
import { useLongTask } from "./use-long-task";
import { useServices } from "./use-services";

export interface PickedLog extends ImportPreview {
  fileName: string;
  log: FlightLog;
}

export interface LogImport {
  pickedLog: PickedLog | null;
  /** Of reading the file or saving its flights. Null unless that takes more than a moment. */
  progress: number | null;
  cancel: () => void;
  pickFile: ReturnType<typeof useAction<[]>>;
  saveFlights: ReturnType<typeof useAction<[FlightLog]>>;
}

export function useLogImport(): LogImport {
  const services = useServices();
  const [pickedLog, setPickedLog] = useState<PickedLog | null>(null);
  const { progress, runTask, cancel } = useLongTask();

  const pickFile = useAction(
    async () => {
      const picking = services.documentPicker.pickDocument();
      // The JavaScript thread is idle while the user looks for the file.
      preloadImportData();
      const document = await picking;
      if (!document) return;
      setPickedLog(null);
      const result = await runTask(async (options) => {
        const log = await readLogFile(services.fileStore, document.uri, options);
        const preview = await runSteps(previewImport(services.database, log), options);
        return { fileName: document.name, log, ...preview };
      });
      setPickedLog(result);
    },
    { showsOwnError: true },
  );

  const saveFlights = useAction(async (log: FlightLog) => {
    const flightCount = await runTask((options) => runSteps(importFlights(services, log), options));
    if (flightCount === null) return;
    showSuccessToast(
      plural(flightCount, { one: "# flight imported", other: "# flights imported" }),
    );
    router.dismissTo("/");
  });

  // A short file reports no progress beyond 0, and a bar would only flash.
  return { pickedLog, progress: progress === 0 ? null : progress, cancel, pickFile, saveFlights };
}
