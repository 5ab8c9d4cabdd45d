import IconCircleFilled from "@tabler/icons-react-native/IconCircleFilled";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconPlaneArrival from "@tabler/icons-react-native/IconPlaneArrival";
import IconPlaneFilled from "@tabler/icons-react-native/IconPlaneFilled";
import { Duration } from "luxon";
import type { ReactNode } from "react";
import { Text, View, type TextStyle, type ViewStyle } from "react-native";

import type { IconComponent } from "@/components/ui/icon";
import { HOUR_MS } from "@/core/time/durations";
import { toDeviceLocalTime } from "@/core/time/local-time";

import { findModifier, getChildNodes, type WidgetNode } from "./widget-node";

const SYMBOLS: Record<string, IconComponent> = {
  airplane: IconPlaneFilled,
  "airplane.arrival": IconPlaneArrival,
  "circle.fill": IconCircleFilled,
  clock: IconClock,
};
const STACK_ALIGNMENTS: Record<string, ViewStyle["alignItems"]> = {
  leading: "flex-start",
  top: "flex-start",
  trailing: "flex-end",
};
const TEXT_ALIGNMENTS: Record<string, TextStyle["textAlign"]> = {
  center: "center",
  trailing: "right",
};
const DEFAULT_STACK_SPACING = 8;

interface WidgetViewProps {
  node: WidgetNode;
  nowMs: number;
  isInRow?: boolean;
}

/** In SwiftUI these take all the width they are offered, and so does a stack that holds one. */
function isExpanding(node: WidgetNode): boolean {
  if (findModifier(node, "frame")?.width) return false;
  const isExpandingLeaf = ["SpacerView", "ProgressView"].includes(node.type);
  return isExpandingLeaf || !!node.props.timerInterval || getChildNodes(node).some(isExpanding);
}

function getBoxStyle(node: WidgetNode, isInRow: boolean): ViewStyle & TextStyle {
  const padding = findModifier(node, "padding");
  const frame = findModifier(node, "frame");
  const horizontalPadding = padding?.horizontal ?? padding?.all;
  const verticalPadding = padding?.vertical ?? padding?.all;
  return {
    ...(isExpanding(node) && (isInRow ? { flexGrow: 1 } : { alignSelf: "stretch" })),
    flexShrink: findModifier(node, "fixedSize") ? 0 : 1,
    width: frame?.width,
    height: frame?.height,
    paddingLeft: padding?.leading ?? horizontalPadding,
    paddingRight: padding?.trailing ?? horizontalPadding,
    paddingTop: padding?.top ?? verticalPadding,
    paddingBottom: verticalPadding,
    backgroundColor:
      findModifier(node, "background")?.style?.color ??
      findModifier(node, "activityBackgroundTint")?.color,
    borderRadius: findModifier(node, "clipShape") && 99,
  };
}

function getText({ props }: WidgetNode, nowMs: number): string | undefined {
  if (props.date) return toDeviceLocalTime(props.date).time;
  if (!props.timerInterval) return props.text;
  const remainingMs = Math.max(0, props.timerInterval.upper - nowMs);
  return Duration.fromMillis(remainingMs).toFormat(remainingMs < HOUR_MS ? "m:ss" : "h:mm:ss");
}

function getProgress({ props }: WidgetNode, nowMs: number): number {
  if (!props.timerInterval) return props.value ?? 0;
  const { lower, upper } = props.timerInterval;
  return Math.max(0, Math.min(1, (nowMs - lower) / (upper - lower)));
}

/** Approximates SwiftUI's drawing of `node`, with the app's fonts and icons for the system's. */
export function WidgetView({ node, nowMs, isInRow = false }: WidgetViewProps): ReactNode {
  const style = getBoxStyle(node, isInRow);
  const color = findModifier(node, "foregroundStyle")?.style?.color;
  const { size = 17, design } = findModifier(node, "font") ?? {};

  if (node.type === "TextView") {
    const textStyle: TextStyle = {
      color,
      fontSize: size,
      lineHeight: Math.round(size * 1.2),
      fontFamily: design === "monospaced" ? "GeistMono-Medium" : "DMSans-Medium",
      textAlign: TEXT_ALIGNMENTS[findModifier(node, "multilineTextAlignment")?.alignment ?? ""],
    };
    return (
      <Text numberOfLines={1} style={[style, textStyle]}>
        {getText(node, nowMs)}
      </Text>
    );
  }
  if (node.type === "ImageView") {
    const Symbol = SYMBOLS[node.props.systemName ?? ""];
    return <Symbol size={size * 1.25} color={color} />;
  }
  if (node.type === "ProgressView") {
    const backgroundColor = findModifier(node, "tint")?.tint?.color;
    const width = `${getProgress(node, nowMs) * 100}%` as const;
    return (
      <View className="h-1 rounded-full bg-white/15" style={{ alignSelf: "stretch" }}>
        <View className="h-1 rounded-full" style={{ width, backgroundColor }} />
      </View>
    );
  }

  const isRow = node.type === "HStackView";
  const stackStyle: ViewStyle = {
    flexDirection: isRow ? "row" : "column",
    alignItems: STACK_ALIGNMENTS[node.props.alignment ?? ""] ?? "center",
    justifyContent: findModifier(node, "frame")?.alignment === "trailing" ? "flex-end" : "center",
    gap: node.props.spacing ?? DEFAULT_STACK_SPACING,
  };
  return (
    <View style={[style, stackStyle]}>
      {getChildNodes(node).map((child, index) => (
        <WidgetView key={index} node={child} nowMs={nowMs} isInRow={isRow} />
      ))}
    </View>
  );
}
