import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { excludeDocumentsFromBackup } from "@modules/backup-exclusion";

import { openDatabase } from "./database";
import { createDeviceServices } from "./services";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("@modules/backup-exclusion", () => ({ excludeDocumentsFromBackup: jest.fn() }));
jest.mock("./database", () => ({ openDatabase: jest.fn() }));
jest.mock("./date-time-picker", () => ({}));
jest.mock("./film-services", () => ({ createFilmServices: jest.fn() }));
jest.mock("./following-services", () => ({ createFollowingServices: jest.fn() }));
jest.mock("./lookup-services", () => ({ createLookupServices: jest.fn() }));
jest.mock("./recording-services", () => ({ createRecordingServices: jest.fn() }));

const API_URL = "https://api.example.com";

test("excludes the documents from backups before it opens the database", () => {
  createDeviceServices(API_URL);
  const [exclusionOrder] = jest.mocked(excludeDocumentsFromBackup).mock.invocationCallOrder;
  expect(exclusionOrder).toBeLessThan(jest.mocked(openDatabase).mock.invocationCallOrder[0]);
});

test("requests a capture in points on iOS and in pixels on Android", async () => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  const view = { current: null };
  await createDeviceServices(API_URL).captureView(view, { width: 1080, height: 1920 });
  const expectedSize =
    Platform.OS === "ios" ? { width: 360, height: 640 } : { width: 1080, height: 1920 };
  expect(captureRef).toHaveBeenCalledWith(view, expect.objectContaining(expectedSize));
});

test("shares a file with the type of each platform", async () => {
  const type = { mimeType: "video/mp4", uti: "public.mpeg-4" };
  await createDeviceServices(API_URL).shareSheet.shareFile("file:///a.mp4", type);
  expect(shareAsync).toHaveBeenCalledWith("file:///a.mp4", {
    mimeType: "video/mp4",
    UTI: "public.mpeg-4",
  });
});
