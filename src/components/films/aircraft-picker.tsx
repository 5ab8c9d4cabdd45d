import { useLingui } from "@lingui/react/macro";
import { selectionAsync } from "expo-haptics";
import { Image } from "expo-image";
import { useRef, type ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { PressableArea } from "@/components/ui/pressable-area";
import { Text } from "@/components/ui/text";
import {
  AIRCRAFT_MODEL_IDS,
  AIRCRAFT_MODEL_NAMES,
  type AircraftModelId,
} from "@/core/aircraft/aircraft-model";
import { cn } from "@/utils/cn";

import { AIRCRAFT_THUMBNAILS } from "./aircraft-thumbnails";

const THUMBNAIL_SIZE = { width: 88, height: 52 };
const CELL_WIDTH = 104;
const CELL_GAP = 8;
const MARGIN = 16;

interface AircraftPickerProps {
  value: AircraftModelId;
  onChange: (modelId: AircraftModelId) => void;
}

/** A strip of the aircraft models that opens on the selected one. */
export function AircraftPicker({ value, onChange }: AircraftPickerProps): ReactNode {
  const { t } = useLingui();
  const { width: screenWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const cellLeft = MARGIN + AIRCRAFT_MODEL_IDS.indexOf(value) * (CELL_WIDTH + CELL_GAP);
  const centeredOffset = Math.max(0, cellLeft - (screenWidth - CELL_WIDTH) / 2);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t`Aircraft`}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: centeredOffset, animated: false })
      }
      style={{ marginHorizontal: -MARGIN }}
      contentContainerStyle={{ gap: CELL_GAP, paddingHorizontal: MARGIN }}
    >
      {AIRCRAFT_MODEL_IDS.map((modelId) => (
        <PressableArea
          key={modelId}
          role="radio"
          aria-checked={modelId === value}
          onPress={() => {
            void selectionAsync();
            onChange(modelId);
          }}
          className={cn(
            "items-center rounded-card border px-1 pt-1.5 pb-2",
            modelId === value ? "border-primary bg-primary/10" : "border-border bg-card",
          )}
          style={{ width: CELL_WIDTH, borderCurve: "continuous" }}
        >
          <Image source={AIRCRAFT_THUMBNAILS[modelId]} style={THUMBNAIL_SIZE} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.3}
            className={cn("text-center", modelId === value && "text-foreground")}
          >
            {AIRCRAFT_MODEL_NAMES[modelId]}
          </Text>
        </PressableArea>
      ))}
    </ScrollView>
  );
}
