import { readFile } from "node:fs/promises";

import type { AppPage } from "./app-page";

export interface TestDocument {
  name: string;
  buffer: Buffer;
}

/** Presses the button that opens the document picker, and chooses `document`. */
export async function chooseDocument(
  app: AppPage,
  buttonName: string,
  document: TestDocument,
): Promise<void> {
  const chooser = app.page.waitForEvent("filechooser");
  await app.pressButton(buttonName);
  await (await chooser).setFiles({ ...document, mimeType: "application/octet-stream" });
}

/** Presses a button that opens the share sheet, and returns the shared file. */
export async function receiveSharedDocument(
  app: AppPage,
  buttonName: string,
): Promise<TestDocument> {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.pressButton(buttonName),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
