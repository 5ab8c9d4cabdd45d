import { expect, test } from "vitest";

import { foldText } from "./fold-text";

test.each([
  ["Łódź-Lublinek", "lodz lublinek"],
  ["İstanbul Sabiha Gökçen", "istanbul sabiha gokcen"],
  ["Đà Nẵng", "da nang"],
  ["  St. John’s ", "st johns"],
  ["Москва (SVO)", "москва svo"],
])("folds %j to %j", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
