import { getDocumentAsync } from "expo-document-picker";

import { createTestServices } from "@test/services";

import { createHistoryServices } from "./history-services";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

async function pickDocument(result: Awaited<ReturnType<typeof getDocumentAsync>>) {
  jest.mocked(getDocumentAsync).mockResolvedValue(result);
  return createHistoryServices(await createTestServices()).documentPicker.pickDocument();
}

test("asks for a copy, because the app moves and deletes the file that it gets", async () => {
  await pickDocument({ canceled: true, assets: null });
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  );
});

test("returns the picked file", async () => {
  const document = { uri: "file:///cache/1.csv", name: "flights.csv" };
  const assets = [{ ...document, lastModified: 0 }];
  expect(await pickDocument({ canceled: false, assets })).toEqual(document);
});

test("returns null when the user cancels", async () => {
  expect(await pickDocument({ canceled: true, assets: null })).toBeNull();
});
