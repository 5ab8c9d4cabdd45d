import { Platform } from "react-native";
import * as WatchConnectivity from "react-native-watch-connectivity";

import { watchLink } from "./watch-link";
import { watchLink as iosWatchLink } from "./watch-link.ios";

jest.mock("react-native-watch-connectivity", () => ({
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { on: jest.fn(() => jest.fn()) },
}));

const library = jest.mocked(WatchConnectivity);

test("only iOS resolves to the file that imports the watch library", () => {
  expect(watchLink === iosWatchLink).toBe(Platform.OS === "ios");
});

test.each([
  [false, false, "notPaired"],
  [true, false, "notInstalled"],
  [true, true, "installed"],
])("isPaired=%s and isInstalled=%s is %s", async (isPaired, isInstalled, expected) => {
  library.getIsPaired.mockResolvedValue(isPaired);
  library.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
  expect(await iosWatchLink.getAvailability()).toBe(expected);
});

test("clears the watch's flight with a context that holds no null", () => {
  iosWatchLink.showFlight(null);
  expect(library.updateApplicationContext).toHaveBeenCalledWith({});
});

test("notifies its listener when a file arrives", () => {
  const listener = jest.fn();
  iosWatchLink.subscribe(listener);
  const handlers = Object.fromEntries(library.watchEvents.on.mock.calls);
  handlers["file-received"]([]);
  expect(listener).toHaveBeenCalledTimes(1);
});
