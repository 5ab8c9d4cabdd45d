import { Toaster } from "burnt/web";
import { drizzle } from "drizzle-orm/sql-js";
import { registerRootComponent } from "expo";
import type { SqlJsStatic } from "sql.js";

import { AppRoot } from "@/app-root";
import { DRIZZLE_CONFIG } from "@/db/database";

import "./preview.css";
import "../sample-flights";
import "../sample-lookups";
import { getDevApiUrl } from "../api-url";
import { FakeDialogHost } from "../fakes/dialog-host";
import { createFakeFilmServices } from "../fakes/film-services";
import { createFakeServices } from "../fakes/services";
import { DevPanel } from "../panel/dev-panel";
import { LockScreenPreviewHost } from "../panel/lock-screen-preview";
import { AutomationBridge } from "./automation";
import { BROWSER_SERVICES } from "./browser-services";
import { createBrowserFilmMedia } from "./film-media";
import { openPreviewStorage } from "./persistence";

const SAVE_INTERVAL_MS = 3000;

export async function startBrowserApp(sqlJs: SqlJsStatic): Promise<void> {
  const { connection, files, secrets, save } = await openPreviewStorage(sqlJs);
  const fakeServices = createFakeServices({
    apiUrl: getDevApiUrl(location.hostname),
    database: drizzle(connection, DRIZZLE_CONFIG),
    files,
    secrets,
    overrides: BROWSER_SERVICES,
  });
  const filmMedia = createBrowserFilmMedia(fakeServices.fileStore);
  const services = { ...fakeServices, ...createFakeFilmServices(fakeServices, filmMedia) };
  const isAutomated = navigator.webdriver;
  if (!isAutomated) setInterval(save, SAVE_INTERVAL_MS);

  registerRootComponent(() => (
    <AppRoot services={services}>
      {isAutomated ? <AutomationBridge saveStorage={save} /> : <DevPanel />}
      <LockScreenPreviewHost />
      <FakeDialogHost />
      <Toaster theme="dark" position="top-center" />
    </AppRoot>
  ));
}
