import { expect, test } from "vitest";

import { AIRCRAFT_MODEL_IDS, AIRCRAFT_MODEL_NAMES } from "./aircraft-model";
import { matchAircraftModel, selectAircraftModel } from "./match-aircraft-model";

test.each([
  ["B789", "b787"],
  ["b78x", "b787"],
  ["Boeing 787-9", "b787"],
  ["B77W", "b777"],
  ["77W", "b777"],
  ["Boeing 777-367(ER)", "b777"],
  ["Boeing 777-337ER", "b777"],
  ["B38M", "b737"],
  ["737 MAX 8", "b737"],
  ["Boeing 747-8 Intercontinental", "b747"],
  ["Boeing 767-332", "b767"],
  ["Airbus A321neo", "a320"],
  ["A21N", "a320"],
  ["Airbus A-320", "a320"],
  ["320-200", "a320"],
  ["32Q", "a320"],
  ["Airbus A330-343", "a330"],
  ["Airbus A330-743L", "a330"],
  ["A346", "a340"],
  ["A35K", "a350"],
  ["Airbus A380-861", "a380"],
  ["BCS3", "a220"],
  ["Bombardier CS300", "a220"],
  ["E75L", "e-jet"],
  ["Embraer ERJ-190", "e-jet"],
  ["Embraer 175", "e-jet"],
  ["Embraer ERJ-145", "crj"],
  ["Embraer 145", "crj"],
  ["CRJ900", "crj"],
  ["ATR 72", "atr"],
  ["DH8D", "atr"],
  ["De Havilland Canada DHC-8-400", "atr"],
])("%s matches %s", (typeText, expected) => {
  expect(matchAircraftModel(typeText)).toBe(expected);
});

test.each(AIRCRAFT_MODEL_IDS)("the display name of %s matches its own model", (modelId) => {
  expect(matchAircraftModel(AIRCRAFT_MODEL_NAMES[modelId])).toBe(modelId);
});

test.each([null, "", "Boeing", "Zeppelin NT", "ZZZZ"])("%j matches no model", (typeText) => {
  expect(matchAircraftModel(typeText)).toBeNull();
});

test("a saved model takes precedence over the type", () => {
  expect(
    selectAircraftModel({ aircraftModelId: "a380", aircraftType: "B738", distanceKm: 900 }),
  ).toBe("a380");
});

test("an invalid saved model falls back to the type", () => {
  expect(selectAircraftModel({ aircraftModelId: "x", aircraftType: "B738", distanceKm: 900 })).toBe(
    "b737",
  );
});

test.each([
  [135, "atr"],
  [370, "a320"],
  [6189, "b787"],
])("an unknown type over %i km defaults to %s", (distanceKm, expected) => {
  expect(selectAircraftModel({ aircraftType: "ZZZZ", distanceKm })).toBe(expected);
});
