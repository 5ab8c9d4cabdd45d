import type { Database } from "@/db/database";
import type { BaseServices, Services } from "@/services/services";

import { fakeClock } from "./clock";
import { fakeDialog } from "./dialog";
import { createMemoryFileStore } from "./file-store";
import { createFakeFilmServices } from "./film-services";
import { createFakeFollowingServices } from "./following-services";
import { createFakeHistoryServices } from "./history-services";
import { createFakeLookupServices } from "./lookup-services";
import { createFakeRecordingServices } from "./recording-services";

interface FakeServiceOptions {
  apiUrl: string;
  database: Database;
  files?: Map<string, Uint8Array>;
  secrets?: Map<string, string>;
  overrides?: Partial<Services>;
}

/** The services of the browser preview and of the tests. */
export function createFakeServices(options: FakeServiceOptions): Services {
  const { apiUrl, database, files, secrets = new Map<string, string>(), overrides } = options;
  const base: BaseServices = {
    apiUrl,
    database,
    clock: fakeClock,
    createId: () => crypto.randomUUID(),
    fileStore: createMemoryFileStore(files),
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    dialog: fakeDialog,
    shareSheet: { shareFile: async () => {} },
    captureView: async () => "data:image/jpeg;base64,",
    openSystemSettings: async () => {
      const actions = [{ label: "OK", value: null }];
      await fakeDialog.ask({ title: "A phone opens its Settings app here", actions });
    },
    DateTimePicker: () => null,
    ...overrides,
  };
  return {
    ...base,
    ...createFakeFilmServices(base),
    ...createFakeFollowingServices(base),
    ...createFakeHistoryServices(base),
    ...createFakeLookupServices(base),
    ...createFakeRecordingServices(base),
    ...overrides,
  };
}
