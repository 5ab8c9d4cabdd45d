import { expect, test } from "vitest";

import { loadAirportTable, toAirport } from "@/core/airports/airport-table";

import { loadFilmFonts, toSupportedText } from "./film-fonts";
import { createTextSprite } from "./text-line";

const fonts = await loadFilmFonts();
const { serif } = fonts.typefaces;

test.each([
  ["São Paulo", "São Paulo"],
  ["Huế", "Huê"],
  ["Lānaʻi", "Lāna‘i"],
  ["Tokyo 東京", "Tokyo "],
])("sets %s as %s", (text, expected) => {
  expect(toSupportedText(serif, text)).toBe(expected);
});

test("has a glyph for every letter of every airport's city", () => {
  const characters = [
    ...new Set(
      loadAirportTable()
        .rows.map((row) => toAirport(row).city)
        .join(""),
    ),
  ];
  const letters = characters.filter((character) => /\p{L}/u.test(character));
  const glyphIds = letters.map(
    (letter) => serif.getGlyphIDs(toSupportedText(serif, letter) || "\uFFFF")[0],
  );
  expect(letters.filter((_, index) => glyphIds[index] === 0)).toEqual([]);
});

test("shrinks a long name to the width that it is given", () => {
  const spans = [
    { text: "San Fernando del Valle de Catamarca", family: "serif" as const, sizePx: 136 },
  ];
  expect(createTextSprite(fonts, spans, 920).width).toBeCloseTo(920, -1);
});
