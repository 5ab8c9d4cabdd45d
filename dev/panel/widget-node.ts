import type { FlightActivityProps } from "@/services/lock-screen";

/** Every parameter that the layout's modifiers use. Each modifier has only its own. */
export interface WidgetModifier {
  $type: string;
  size?: number;
  design?: string;
  weight?: string;
  style?: { color: string };
  tint?: { color: string };
  color?: string;
  alignment?: string;
  width?: number;
  height?: number;
  all?: number;
  horizontal?: number;
  vertical?: number;
  top?: number;
  leading?: number;
  trailing?: number;
}

/** An element that expo-widgets' runtime hands to SwiftUI. */
export interface WidgetNode {
  type: string;
  props: {
    children?: WidgetNode | (WidgetNode | null)[];
    modifiers?: WidgetModifier[];
    spacing?: number;
    alignment?: string;
    systemName?: string;
    text?: string;
    date?: number;
    timerInterval?: { lower: number; upper: number };
    countsDown?: boolean;
    value?: number;
  };
}

/** The runtime's `__expoWidgetRender`. The result has one node for each slot. */
export type RenderActivity = (
  props: FlightActivityProps,
  environment: { isStale: boolean },
) => Record<string, WidgetNode>;

export function getChildNodes(node: WidgetNode): WidgetNode[] {
  return [node.props.children ?? []].flat().filter((child) => child !== null);
}

export function findModifier(node: WidgetNode, type: string): WidgetModifier | undefined {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}
