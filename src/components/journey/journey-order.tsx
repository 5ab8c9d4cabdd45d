import { useLingui } from "@lingui/react/macro";
import IconGripHorizontal from "@tabler/icons-react-native/IconGripHorizontal";
import { impactAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import ReorderableList, { reorderItems, useReorderableDrag } from "react-native-reorderable-list";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { isChronological, sortChronologically } from "@/core/films/journey";
import type { Flight } from "@/core/flights/flight";
import type { Journey } from "@/hooks/use-journey";

import { getLegLabel, LEG_ROW_CLASSES, LegSummary } from "./leg-summary";

interface OrderRowProps {
  flight: Flight;
  index: number;
  legCount: number;
  onMove: (toIndex: number) => void;
}

function OrderRow({ flight, index, legCount, onMove }: OrderRowProps): ReactNode {
  const { t } = useLingui();
  const startDrag = useReorderableDrag();
  const moves = [
    { name: "moveUp", label: t`Move up`, toIndex: index - 1 },
    { name: "moveDown", label: t`Move down`, toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < legCount);

  function performMove(actionName: string): void {
    const move = moves.find(({ name }) => name === actionName);
    if (!move) return;
    const position = move.toIndex + 1;
    onMove(move.toIndex);
    AccessibilityInfo.announceForAccessibility(t`Now flight ${position} of ${legCount}`);
  }

  return (
    <View
      accessible
      aria-label={`${index + 1}. ${getLegLabel(flight)}`}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => performMove(nativeEvent.actionName)}
      className={LEG_ROW_CLASSES}
    >
      <LegSummary flight={flight} position={index + 1} />
      <Pressable
        aria-hidden
        testID="drag-handle"
        onPressIn={() => {
          void impactAsync();
          startDrag();
        }}
        className="min-h-11 w-13 items-center justify-center self-stretch active:opacity-60"
      >
        <Icon icon={IconGripHorizontal} color="muted" />
      </Pressable>
    </View>
  );
}

/** The selected flights, to reorder by their handles or by accessibility actions. */
export function JourneyOrder({ journey: { legs, setLegs } }: { journey: Journey }): ReactNode {
  const { t } = useLingui();
  return (
    <ReorderableList
      data={legs}
      keyExtractor={(flight) => flight.id}
      onReorder={({ from, to }) => setLegs(reorderItems(legs, from, to))}
      renderItem={({ item, index }) => (
        <OrderRow
          flight={item}
          index={index}
          legCount={legs.length}
          onMove={(toIndex) => setLegs(reorderItems(legs, index, toIndex))}
        />
      )}
      ListFooterComponent={
        isChronological(legs) ? (
          <Text variant="footnote" className="px-6 py-3 text-center">
            {legs.length < 2
              ? t`Choose your flights first, then set their order here.`
              : t`Sorted by date. Drag a handle to change the order.`}
          </Text>
        ) : (
          <Button
            label={t`Sort by date`}
            variant="plain"
            onPress={() => setLegs(sortChronologically(legs))}
          />
        )
      }
    />
  );
}
