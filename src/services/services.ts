import type { ComponentType, RefObject } from "react";
import type { View } from "react-native";

import type { Database } from "@/db/database";

import type { DateTimePickerProps } from "./date-time-picker";
import type { Dialog } from "./dialog";
import type { FileStore } from "./file-store";
import type { FilmServices } from "./film-services";
import type { FollowingServices } from "./following-services";
import type { HistoryServices } from "./history-services";
import type { LookupServices } from "./lookup-services";
import type { RecordingServices } from "./recording-services";

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface ShareSheet {
  /** `uti` is the iOS uniform type identifier, such as public.mpeg-4. */
  shareFile(uri: string, type: { mimeType: string; uti: string }): Promise<void>;
}

export interface BaseServices {
  /** The base address of the lookup server. */
  apiUrl: string;
  database: Database;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  fileStore: FileStore;
  secureStore: SecureStore;
  dialog: Dialog;
  shareSheet: ShareSheet;
  /** Captures a view as a JPEG of `size` pixels and returns the URI of that cache file. */
  captureView: (
    view: RefObject<View | null>,
    size: { width: number; height: number },
  ) => Promise<string>;
  /** Opens the app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services
  extends
    BaseServices,
    FilmServices,
    FollowingServices,
    HistoryServices,
    LookupServices,
    RecordingServices {}
