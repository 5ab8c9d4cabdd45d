import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Polyline } from "react-native-maps";

import { FlatMap } from "./flat-map";
import { FlatMap as IosFlatMap } from "./flat-map.ios";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  Polyline: jest.fn(() => null),
}));

test("only iOS has a flat map", () => {
  expect(FlatMap).toBe(Platform.OS === "ios" ? IosFlatMap : null);
});

test("draws the route as a geodesic line", () => {
  const route = [
    { lat: 50, lon: 8 },
    { lat: 40, lon: -73 },
  ];
  render(<IosFlatMap route={route} accessibilityLabel="Map" />);
  expect(jest.mocked(Polyline).mock.calls[0][0]).toMatchObject({
    geodesic: true,
    coordinates: [
      { latitude: 50, longitude: 8 },
      { latitude: 40, longitude: -73 },
    ],
  });
});
