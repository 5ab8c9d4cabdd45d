import { expect, test, vi } from "vitest";

import { loadEarth } from "./load-earth";

vi.mock("./texture-probe", () => ({ supportsTextureWidth: (widthPx: number) => widthPx <= 4096 }));

test("a GPU that is limited to 4096 px gets the standard imagery", async () => {
  expect(await loadEarth("full")).toBe(await loadEarth("standard"));
});
