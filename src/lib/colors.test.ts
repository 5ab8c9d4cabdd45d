import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { COLORS } from "./colors";

function getLuminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => ((parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test("matches the tokens of the stylesheet", () => {
  const tokens = [...readFileSync("src/global.css", "utf8").matchAll(/--color-([\w-]+): (#\w+)/g)];
  const entries = tokens.map(([, name, value]) => [
    name.replace(/-(\w)/, (_, letter) => letter.toUpperCase()),
    value,
  ]);
  expect(COLORS).toEqual(Object.fromEntries(entries));
});

test.each(["foreground", "muted", "placeholder", "primary", "live", "sky", "destructive"])(
  "%s text has a contrast of 4.5 on a card",
  (name) => {
    expect(
      (getLuminance(COLORS[name]) + 0.05) / (getLuminance(COLORS.card) + 0.05),
    ).toBeGreaterThan(4.5);
  },
);
