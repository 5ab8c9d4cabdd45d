import { readFileSync } from "node:fs";
import { createContext, runInContext } from "node:vm";

import { beforeAll, describe, expect, test } from "vitest";

import { COLORS } from "@/lib/colors";
import { getChildNodes, type WidgetNode } from "@dev/panel/widget-node";
import { buildActivityScript, compileActivityLayout } from "@dev/tools/widget-runtime";
import { LIVE_PROPS, toEpochMs } from "@test/following";

/** The types that the widget extension's DynamicView.swift draws. Any other is left blank. */
const SUPPORTED_TYPES = Array.from(
  readFileSync("node_modules/expo-widgets/ios/Widgets/DynamicView.swift", "utf8").matchAll(
    /case "(\w+)":/g,
  ),
  (match) => match[1],
);
const SERVER_PAYLOADS = JSON.parse(
  readFileSync("server/test/fixtures/activity-payloads.json", "utf8"),
);

const runtime = createContext({});

beforeAll(() => {
  runInContext(buildActivityScript(), runtime);
}, 120_000);

/** Passes JSON in and out, as the extension does. */
function renderSlots(changes = {}, { isStale = false, nowMs = toEpochMs(320) } = {}) {
  const props = JSON.stringify({ ...LIVE_PROPS, ...changes });
  const script = `Date.now = () => ${nowMs};
    JSON.stringify(__expoWidgetRender(${props}, { isStale: ${isStale} }))`;
  return JSON.parse(runInContext(script, runtime)) as Record<string, WidgetNode>;
}

function listNodes(node: WidgetNode): WidgetNode[] {
  return [node, ...getChildNodes(node).flatMap(listNodes)];
}

function describeNode({ type, props }: WidgetNode) {
  if (type === "ProgressView") return props.timerInterval ? "[progress]" : `[${props.value}]`;
  if (type === "ImageView") return `[${props.systemName}]`;
  if (props.date) return `[${new Date(props.date).toISOString().slice(11, 16)}]`;
  return props.timerInterval ? "[countdown]" : props.text;
}

/** The slot's content in reading order. What the system draws by itself is in brackets. */
function describeSlot(slot: WidgetNode) {
  return listNodes(slot).map(describeNode).filter(Boolean).join(" ");
}

function describeSlots(slots: Record<string, WidgetNode>) {
  return Object.fromEntries(
    Object.entries(slots).map(([name, slot]) => [name, describeSlot(slot)]),
  );
}

describe("every slot", () => {
  test("of a live flight", () => {
    expect(describeSlots(renderSlots())).toEqual({
      banner:
        "[airplane] LH400 [circle.fill] Live FRA 10:55 [progress] [countdown] until landing JFK 13:45 Over the Labrador Sea",
      bannerSmall: "[airplane] JFK Live [countdown] [progress]",
      compactLeading: "[airplane] JFK",
      compactTrailing: "[countdown]",
      minimal: "[airplane]",
      expandedLeading: "FRA 10:55",
      expandedCenter: "[countdown] until landing",
      expandedTrailing: "JFK 13:45",
      expandedBottom: "[progress] Over the Labrador Sea [circle.fill] Live",
    });
  });

  test("of a stale flight", () => {
    expect(describeSlots(renderSlots({}, { isStale: true }))).toEqual({
      ...describeSlots(renderSlots()),
      banner:
        "[airplane] LH400 [clock] Estimated FRA 10:55 [progress] [countdown] until landing JFK 13:45 Over the Labrador Sea at [14:55]",
      bannerSmall: "[airplane] JFK Estimated [countdown] [progress]",
      expandedBottom: "[progress] Over the Labrador Sea at [14:55] [clock] Estimated",
    });
  });

  test("of a landed flight", () => {
    expect(describeSlots(renderSlots({ phase: "landed", positionText: "in New York" }))).toEqual({
      banner:
        "[airplane.arrival] LH400 [circle.fill] Live FRA 10:55 [1] Landed at 13:45 JFK 13:45 In New York",
      bannerSmall: "[airplane.arrival] JFK Live Landed [1]",
      compactLeading: "[airplane.arrival] JFK",
      compactTrailing: "Landed",
      minimal: "[airplane.arrival]",
      expandedLeading: "FRA 10:55",
      expandedCenter: "Landed at 13:45",
      expandedTrailing: "JFK 13:45",
      expandedBottom: "[1] In New York [circle.fill] Live",
    });
  });
});

test("the countdown and the progress run to the arrival without an update", () => {
  const timers = listNodes(renderSlots().banner).filter((node) => node.props.timerInterval);
  const upper = LIVE_PROPS.arrivalAtMs;
  expect(timers).toMatchObject([
    { props: { timerInterval: { lower: LIVE_PROPS.departureAtMs, upper }, countsDown: false } },
    { props: { timerInterval: { lower: LIVE_PROPS.positionAtMs, upper } } },
  ]);
});

test("a landing that only the clock suggests is shown as due", () => {
  const slots = renderSlots({}, { isStale: true, nowMs: LIVE_PROPS.arrivalAtMs });
  expect(describeSlot(slots.expandedCenter)).toBe("Due at 13:45");
});

test.each([
  [{ source: "estimate" }, "[clock] Estimated"],
  [{ delayMin: 125 }, "2h 5m late"],
  [{ arrivalDayOffset: 2 }, "13:45 +2"],
  [{ arrivalDayOffset: -1 }, "13:45 −1"],
  [{ flightNumber: "" }, "[airplane] Flight "],
  [{ phase: "cancelled" }, "[0] Cancelled"],
])("with %o the banner shows %s", (changes, expected) => {
  expect(describeSlot(renderSlots(changes).banner)).toContain(expected);
});

test("the layout's own copies of colours are the theme's", () => {
  const colors = compileActivityLayout().source.match(/#[\da-f]{6}/g);
  expect(Object.values(COLORS)).toEqual(expect.arrayContaining(colors));
});

describe("the server's payloads", () => {
  test("cover a start, updates and an end", () => {
    expect(new Set(SERVER_PAYLOADS.map(({ aps }) => aps.event))).toEqual(
      new Set(["start", "update", "end"]),
    );
  });

  test("are addressed to the layout's name", () => {
    expect(new Set(SERVER_PAYLOADS.map(({ aps }) => aps["content-state"].name))).toEqual(
      new Set([compileActivityLayout().name]),
    );
  });

  test.each([false, true])("each render a labelled position with isStale=%s", (isStale) => {
    for (const { aps } of SERVER_PAYLOADS) {
      const props = JSON.parse(aps["content-state"].props);
      const slots = renderSlots(props, { isStale, nowMs: aps.timestamp * 1000 });
      const banner = describeSlot(slots.banner);
      const types = Object.values(slots).flatMap((slot) => listNodes(slot).map(({ type }) => type));

      expect(Object.keys(props).sort()).toEqual(Object.keys(LIVE_PROPS).sort());
      expect(banner).toContain(props.positionText.slice(1));
      expect(banner).toContain(props.source === "live" && !isStale ? "Live" : "Estimated");
      expect(SUPPORTED_TYPES).toEqual(expect.arrayContaining(types));
    }
  });
});
