import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { PressableArea } from "@/components/ui/pressable-area";
import { Text } from "@/components/ui/text";
import { cn } from "@/utils/cn";
import { formatInteger } from "@/utils/format";

export const PREVIEW_TABS = ["new", "duplicate", "skipped"] as const;
export type PreviewTab = (typeof PREVIEW_TABS)[number];

interface PreviewTabsProps {
  rowsByTab: Record<PreviewTab, readonly unknown[]>;
  selectedTab: PreviewTab;
  onSelect: (tab: PreviewTab) => void;
}

export function PreviewTabs({ rowsByTab, selectedTab, onSelect }: PreviewTabsProps): ReactNode {
  const { t } = useLingui();
  const labels = { new: t`New`, duplicate: t`In your log`, skipped: t`Skipped` };
  return (
    <View role="tablist" className="flex-row gap-2">
      {PREVIEW_TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        const count = formatInteger(rowsByTab[tab].length);
        return (
          <PressableArea
            key={tab}
            role="tab"
            aria-label={`${labels[tab]}: ${count}`}
            aria-selected={isSelected}
            className="flex-1"
            onPress={() => onSelect(tab)}
          >
            <Card className={cn("grow gap-0.5 p-3", isSelected && "border-primary bg-primary/10")}>
              <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
                {count}
              </Text>
              <Text variant="caption" className={cn(isSelected && "text-primary")}>
                {labels[tab]}
              </Text>
            </Card>
          </PressableArea>
        );
      })}
    </View>
  );
}
