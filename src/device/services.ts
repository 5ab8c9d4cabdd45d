import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { BaseServices, Services } from "@/services/services";
import { excludeDocumentsFromBackup } from "@modules/backup-exclusion";

import { openDatabase } from "./database";
import { DateTimePicker } from "./date-time-picker";
import { dialog } from "./dialog";
import { fileStore } from "./file-store";
import { createFilmServices } from "./film-services";
import { createFollowingServices } from "./following-services";
import { createHistoryServices } from "./history-services";
import { createLookupServices } from "./lookup-services";
import { createRecordingServices } from "./recording-services";
import { secureStore } from "./secure-store";

const captureView: BaseServices["captureView"] = (view, { width, height }) => {
  // react-native-view-shot takes points on iOS and pixels on Android.
  const scale = Platform.OS === "ios" ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: "jpg",
    quality: 0.95,
    width: width / scale,
    height: height / scale,
  });
};

export function createDeviceServices(apiUrl: string): Services {
  // Before anything is stored. The flag covers the database, the media and the watch's files.
  excludeDocumentsFromBackup();
  const base: BaseServices = {
    apiUrl,
    database: openDatabase(),
    clock: { now: () => Date.now() },
    createId: randomUUID,
    fileStore,
    secureStore,
    dialog,
    shareSheet: { shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }) },
    captureView,
    openSystemSettings: openSettings,
    DateTimePicker,
  };
  const lookupServices = createLookupServices(base);
  return {
    ...base,
    ...lookupServices,
    ...createFilmServices(base),
    ...createFollowingServices({ ...base, ...lookupServices }),
    ...createHistoryServices(base),
    ...createRecordingServices(base),
  };
}
