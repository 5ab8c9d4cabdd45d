import { expect, onTestFinished, test, vi } from "vitest";

import { applyDeadline } from "../src/routes/deadline.ts";

test("a slow chain of upstream calls times out before the app's 10 s", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const outcome = applyDeadline(new Promise(() => {})).catch((error) => error.code);

  await vi.advanceTimersByTimeAsync(9000);

  expect(await outcome).toBe("upstream_timeout");
});
