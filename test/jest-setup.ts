import "@/lib/intl-polyfills";
import "react-native-gesture-handler/jestSetup";
import { getDefaultStore } from "jotai";

import { restoreConditionValues } from "@dev/fakes/controls";
import { openDialogAtom } from "@dev/fakes/dialog";

jest.mock("burnt", () => ({ alert: jest.fn(), toast: jest.fn() }));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// expo-router's testing library mocks Reanimated with this path, which lacks much of the API.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("expo-localization", () => ({
  useLocales: () => [{ measurementSystem: "metric" }],
  useCalendars: () => [{ uses24hourClock: true }],
}));
// Without its native view, an iOS link with a context menu renders nothing.
jest.mock("expo-router/build/link/preview/native", () => ({
  ...jest.requireActual("expo-router/build/link/preview/native"),
  NativeLinkPreview: ({ children }) => children,
}));
// Jest computes no layout, so FlashList is given a phone-sized viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  restoreConditionValues({});
  getDefaultStore().set(openDialogAtom, null);
});
