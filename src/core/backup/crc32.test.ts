import { crc32 } from "node:zlib";

import fc from "fast-check";
import { expect, test } from "vitest";

import { updateCrc32 } from "./crc32";

test("agrees with zlib wherever the bytes are split", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: "max" }), fc.nat(300), (bytes, offset) => {
      const chunks = [bytes.subarray(0, offset), bytes.subarray(offset)];
      expect(chunks.reduce(updateCrc32, 0) >>> 0).toBe(crc32(bytes));
    }),
  );
});
