import { Toaster } from "burnt/web";
import { drizzle } from "drizzle-orm/sql-js";
import { registerRootComponent } from "expo";
import type { SqlJsStatic } from "sql.js";

import { AppRoot } from "@/app-root";
import { DRIZZLE_CONFIG } from "@/db/database";

import "../sample-flights";
import "../sample-lookups";
import { getDevApiUrl } from "../api-url";
import { FakeDialogHost } from "../fakes/dialog-host";
import { createFakeServices } from "../fakes/services";
import { DevPanel } from "../panel/dev-panel";
import { AutomationBridge } from "./automation";
import { BROWSER_SERVICES } from "./browser-services";
import { openPreviewStorage } from "./persistence";

const SAVE_INTERVAL_MS = 3000;

export async function startBrowserApp(sqlJs: SqlJsStatic): Promise<void> {
  const { connection, files, secrets, save } = await openPreviewStorage(sqlJs);
  const services = createFakeServices({
    apiUrl: getDevApiUrl(location.hostname),
    database: drizzle(connection, DRIZZLE_CONFIG),
    files,
    secrets,
    overrides: BROWSER_SERVICES,
  });
  const isAutomated = navigator.webdriver;
  if (!isAutomated) setInterval(save, SAVE_INTERVAL_MS);

  registerRootComponent(() => (
    <AppRoot services={services}>
      {isAutomated ? <AutomationBridge saveStorage={save} /> : <DevPanel />}
      <FakeDialogHost />
      <Toaster theme="dark" position="top-center" />
    </AppRoot>
  ));
}
