import type { SkRect } from "@shopify/react-native-skia";
import fc from "fast-check";
import { expect, test } from "vitest";

import { layOutLabels } from "./label-layout";

const BOUNDS = { x: 0, y: 0, width: 300, height: 200 };

function getOverlapArea(a: SkRect, b: SkRect): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

test("labels stay inside the bounds and never overlap", () => {
  const anchor = fc.record({ x: fc.nat(300), y: fc.nat(200), labelWidth: fc.constantFrom(38, 46) });
  fc.assert(
    fc.property(fc.array(anchor, { maxLength: 21, size: "max" }), (anchors) => {
      const labels = layOutLabels(anchors, BOUNDS, []).filter((label) => label !== null);
      labels.forEach((label, index) => {
        expect(getOverlapArea(label, BOUNDS)).toBe(label.width * label.height);
        for (const other of labels.slice(0, index)) expect(getOverlapArea(label, other)).toBe(0);
      });
    }),
  );
});

test("two airports at one point both get a label", () => {
  const anchor = { x: 150, y: 100, labelWidth: 38 };
  expect(layOutLabels([anchor, anchor], BOUNDS, [])).not.toContain(null);
});
