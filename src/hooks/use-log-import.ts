import { plural } from "@lingui/core/macro";
import { router } from "expo-router";
import { useState } from "react";

import { yieldToEventLoop } from "@/core/cancellation";
import { importFlights, previewImport, type ImportPreview } from "@/core/imports/import-flights";
import type { FlightLog } from "@/core/imports/parse-flight-log";
import { preloadImportData, readLogFile } from "@/core/imports/read-log-file";
import { showSuccessToast } from "@/lib/toast";

import { useAction } from "./use-action";
import { useServices } from "./use-services";

export interface PickedLog extends ImportPreview {
  fileName: string;
  log: FlightLog;
}

export interface LogImport {
  pickedLog: PickedLog | null;
  pickFile: ReturnType<typeof useAction<[]>>;
  saveFlights: ReturnType<typeof useAction<[FlightLog]>>;
}

export function useLogImport(): LogImport {
  const services = useServices();
  const [pickedLog, setPickedLog] = useState<PickedLog | null>(null);

  const pickFile = useAction(
    async () => {
      const picking = services.documentPicker.pickDocument();
      // The JavaScript thread is idle while the user looks for the file.
      preloadImportData();
      const document = await picking;
      if (!document) return;
      setPickedLog(null);
      const log = await readLogFile(services.fileStore, document.uri);
      setPickedLog({ fileName: document.name, log, ...previewImport(services.database, log) });
    },
    { showsOwnError: true },
  );

  const saveFlights = useAction(async (log: FlightLog) => {
    // The import is synchronous, and the button's spinner must be on screen before it starts.
    await yieldToEventLoop();
    const flightCount = importFlights(services, log);
    showSuccessToast(
      plural(flightCount, { one: "# flight imported", other: "# flights imported" }),
    );
    router.dismissTo("/");
  });

  return { pickedLog, pickFile, saveFlights };
}
