import { expect, test } from "vitest";

import { createMemoryFileStore } from "@dev/fakes/file-store";
import { buildFlightradarLog, buildFlightyLog, toDataUri } from "@test/flight-logs";

import { readLogFile } from "./read-log-file";

test("keeps no copy of the file", async () => {
  const files = new Map();
  const log = await readLogFile(createMemoryFileStore(files), toDataUri(buildFlightyLog({})));
  expect([log.flights.length, files.size]).toEqual([1, 0]);
});

test.each(["latin1", "utf16le"] as const)(
  "names the encoding %s as the cause",
  async (encoding) => {
    const bytes = Buffer.from(buildFlightradarLog({ airline: "Widerøe (WF/WIF)" }), encoding);
    await expect(readLogFile(createMemoryFileStore(), toDataUri(bytes))).rejects.toMatchObject({
      code: "import_not_utf8",
    });
  },
);

test("refuses a file over 20 MB without reading it", async () => {
  const fileStore = {
    ...createMemoryFileStore(),
    getSize: () => 21 * 1024 * 1024,
    readBytes: () => Promise.reject(new Error("The file was read")),
  };
  await expect(readLogFile(fileStore, toDataUri(""))).rejects.toMatchObject({
    code: "import_file_too_large",
  });
});

test("reports rising progress for a long file", async () => {
  const uri = toDataUri(buildFlightyLog(...Array.from({ length: 400 }, () => ({}))));
  const fractions: number[] = [];
  await readLogFile(createMemoryFileStore(), uri, { onProgress: (value) => fractions.push(value) });
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75]);
});
