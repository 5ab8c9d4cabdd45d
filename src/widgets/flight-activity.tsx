import { HStack, Image, ProgressView, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  clipShape,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
  type ModifierConfig,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityEnvironment, LiveActivityLayout } from "expo-widgets";
import type { ReactElement } from "react";

import type { FlightActivityProps } from "@/services/lock-screen";

/** The server addresses its pushes to this name. */
export const FLIGHT_ACTIVITY_NAME = "FlightActivity";

/**
 * Babel turns this function into a string, which the widget extension evaluates in its own runtime.
 * It can use nothing from outside but @expo/ui, so its colours and English text are written here.
 */
export function FlightActivityLayout(
  props: FlightActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";

  const foreground = "#f4efe6";
  const muted = "#9aa1b0";
  const amber = "#f5a843";
  const green = "#4ade8b";
  const red = "#ff6b61";

  const isStale = environment.isStale === true;
  const isLive = props.source === "live" && !isStale;
  const isCancelled = props.phase === "cancelled";
  const hasArrived = props.phase === "landed" || (isStale && Date.now() >= props.arrivalAtMs);
  const isUnderway = !isCancelled && !hasArrived;
  // Only a report can say that a flight has landed. The clock only says that it should have.
  const arrivalOutcome = props.phase === "landed" && props.source === "live" ? "Landed" : "Due";
  const outcome = isCancelled ? "Cancelled" : arrivalOutcome;
  const accent = isCancelled ? red : amber;
  const arrivalDate = new Date(props.arrivalAtMs);
  const dayOffsetSign = props.arrivalDayOffset > 0 ? "+" : "−";
  const dayOffset = props.arrivalDayOffset ? dayOffsetSign + Math.abs(props.arrivalDayOffset) : "";
  const delayHours = props.delayMin >= 60 ? Math.floor(props.delayMin / 60) + "h " : "";
  const delayMinutes = props.delayMin % 60 > 0 ? (props.delayMin % 60) + "m " : "";

  function getTextStyle(size: number, color: string): ModifierConfig[] {
    return [font({ size, weight: "medium" }), foregroundStyle(color), lineLimit(1)];
  }

  function getFigureStyle(size: number, color: string): ModifierConfig[] {
    const typeface = font({ size, weight: "semibold", design: "monospaced" });
    return [typeface, foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.7)];
  }

  function renderAircraft(size: number): ReactElement {
    const symbol = hasArrived && !isCancelled ? "airplane.arrival" : "airplane";
    return <Image systemName={symbol} size={size} color={accent} />;
  }

  // It always counts to the arrival: a suspended app could not switch it over at the departure.
  // A timer takes all the width it is offered, so it is aligned within that.
  function renderCountdown(
    size: number,
    alignment: "leading" | "center" | "trailing",
  ): ReactElement {
    const modifiers = getFigureStyle(size, accent).concat(multilineTextAlignment(alignment));
    if (!isUnderway) return <Text modifiers={modifiers}>{outcome}</Text>;
    const lower = new Date(Math.min(props.positionAtMs, props.arrivalAtMs));
    return <Text timerInterval={{ lower, upper: arrivalDate }} modifiers={modifiers} />;
  }

  function renderProgress(): ReactElement {
    const modifiers = [progressViewStyle("linear"), labelsHidden(), tint(accent)];
    if (!isUnderway) return <ProgressView value={isCancelled ? 0 : 1} modifiers={modifiers} />;
    const lower = new Date(Math.min(props.departureAtMs, props.arrivalAtMs));
    const interval = { lower, upper: arrivalDate };
    return <ProgressView timerInterval={interval} countsDown={false} modifiers={modifiers} />;
  }

  function renderAirport(code: string, time: string, side: "leading" | "trailing"): ReactElement {
    return (
      <VStack alignment={side} spacing={0} modifiers={[fixedSize()]}>
        <Text modifiers={getFigureStyle(26, foreground)}>{code}</Text>
        <HStack alignment="top" spacing={1}>
          <Text modifiers={getFigureStyle(15, muted)}>{time}</Text>
          {side === "trailing" && dayOffset ? (
            <Text modifiers={getFigureStyle(10, amber)}>{dayOffset}</Text>
          ) : null}
        </HStack>
      </VStack>
    );
  }

  const sourceColor = isLive ? green : muted;
  const sourceLabel = (
    <Text modifiers={getTextStyle(12, sourceColor)}>{isLive ? "Live" : "Estimated"}</Text>
  );
  const positionText = props.positionText.charAt(0).toUpperCase() + props.positionText.slice(1);
  const sourceBadge = (
    <HStack
      spacing={4}
      modifiers={[
        padding({ horizontal: 8, vertical: 3 }),
        background(sourceColor + "29"),
        clipShape("capsule"),
        fixedSize(),
      ]}
    >
      <Image
        systemName={isLive ? "circle.fill" : "clock"}
        size={isLive ? 7 : 10}
        color={sourceColor}
      />
      {sourceLabel}
    </HStack>
  );
  const positionStyle = getTextStyle(14, foreground).concat(minimumScaleFactor(0.8));
  const timeStyle = getTextStyle(14, muted);
  const position = (
    <HStack spacing={4}>
      <Text modifiers={positionStyle}>{positionText}</Text>
      {isStale ? (
        <HStack spacing={4} modifiers={[fixedSize()]}>
          <Text modifiers={timeStyle}>at</Text>
          <Text date={new Date(props.positionAtMs)} dateStyle="time" modifiers={timeStyle} />
        </HStack>
      ) : null}
    </HStack>
  );

  const departure = renderAirport(props.departureCode, props.departureTime, "leading");
  const arrival = renderAirport(props.arrivalCode, props.arrivalTime, "trailing");
  const outcomeCaption = isCancelled ? "contact the airline" : "at " + props.arrivalTime;
  const caption = (
    <Text modifiers={getTextStyle(11, muted)}>{isUnderway ? "until landing" : outcomeCaption}</Text>
  );
  const flightLabel = (
    <HStack spacing={6}>
      {renderAircraft(13)}
      <Text modifiers={getFigureStyle(13, foreground)}>{props.flightNumber || "Flight"}</Text>
    </HStack>
  );
  const delay =
    props.delayMin > 0 && !isCancelled ? (
      <Text modifiers={getTextStyle(13, red)}>{delayHours + delayMinutes + "late"}</Text>
    ) : null;
  const destination = (
    <HStack spacing={4}>
      {renderAircraft(14)}
      <Text modifiers={getFigureStyle(14, foreground)}>{props.arrivalCode}</Text>
    </HStack>
  );
  const backgroundTint = activityBackgroundTint("#10141d");

  return {
    banner: (
      <VStack spacing={8} modifiers={[padding({ horizontal: 16, vertical: 14 }), backgroundTint]}>
        <HStack spacing={10}>
          {flightLabel}
          {delay}
          <Spacer />
          {sourceBadge}
        </HStack>
        <HStack alignment="top" spacing={14}>
          {departure}
          <VStack spacing={0} modifiers={[padding({ top: 6 })]}>
            <VStack modifiers={[frame({ height: 20 })]}>{renderProgress()}</VStack>
            {renderCountdown(18, "center")}
            {caption}
          </VStack>
          {arrival}
        </HStack>
        {position}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 10 }), backgroundTint]}>
        <HStack>
          {destination}
          <Spacer />
          {sourceLabel}
        </HStack>
        {renderCountdown(20, "leading")}
        {renderProgress()}
      </VStack>
    ),
    compactLeading: destination,
    compactTrailing: (
      <HStack modifiers={isUnderway ? [frame({ width: 62, alignment: "trailing" })] : []}>
        {renderCountdown(14, "trailing")}
      </HStack>
    ),
    minimal: (
      <HStack modifiers={[accessibilityLabel("Flight to " + props.arrivalCode)]}>
        {renderAircraft(14)}
      </HStack>
    ),
    expandedLeading: <HStack modifiers={[padding({ leading: 6 })]}>{departure}</HStack>,
    expandedTrailing: <HStack modifiers={[padding({ trailing: 6 })]}>{arrival}</HStack>,
    expandedCenter: (
      <VStack spacing={0}>
        {renderCountdown(18, "center")}
        {caption}
      </VStack>
    ),
    expandedBottom: (
      <VStack spacing={10} modifiers={[padding({ horizontal: 6, top: 4 })]}>
        {renderProgress()}
        <HStack spacing={4}>
          {position}
          <Spacer minLength={0} />
          {sourceBadge}
        </HStack>
      </VStack>
    ),
  };
}
