import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { findUnsafeCaptures } from "./worklet-captures";

const WORKLET_HINT = /"worklet"|react-native-(reanimated|worklets|gesture-handler)/;

const workletFiles = readdirSync("src", { recursive: true, encoding: "utf8" })
  .filter((name) => /(?<!\.test|\.d)\.tsx?$/.test(name))
  .map((name) => path.join("src", name))
  .filter((file) => WORKLET_HINT.test(readFileSync(file, "utf8")));

test.each(workletFiles)("the worklets of %s capture only worklets and values", (file) => {
  expect(findUnsafeCaptures(file)).toEqual([]);
});

describe("findUnsafeCaptures", () => {
  const check = (source: string) => findUnsafeCaptures("src/example.ts", source);

  test("reports a local function without the directive", () => {
    const source = `function plain() {} export function draw() { "worklet"; [1].map(plain); }`;
    expect(check(source)).toEqual(["plain is not a worklet"]);
  });

  test("reports an imported function in a callback that the plugin converts", () => {
    const source = `
      import { useDerivedValue } from "react-native-reanimated";
      import { getPathLengthKm } from "@/core/geo/great-circle";
      export const useLength = () => useDerivedValue(() => getPathLengthKm([]));`;
    expect(check(source)).toEqual(["getPathLengthKm is not a worklet"]);
  });

  test("reports a worklet that is defined after its caller", () => {
    const source = `export function draw() { "worklet"; fill(); } function fill() { "worklet"; }`;
    expect(check(source)).toEqual(["fill is captured before its definition"]);
  });

  test("accepts a function that is scheduled on the React Native thread", () => {
    const source = `
      import { scheduleOnRN } from "react-native-worklets";
      function plain() {}
      export function draw() { "worklet"; scheduleOnRN(plain); }`;
    expect(check(source)).toEqual([]);
  });
});
