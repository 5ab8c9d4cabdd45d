import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Stat } from "@/components/ui/stat";
import { cn } from "@/utils/cn";

/** An even number of figures in two columns. */
export function FigureGrid({
  figures,
}: {
  figures: { label: string; value: string }[];
}): ReactNode {
  return (
    <Card className="flex-row flex-wrap">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          className={cn(
            "w-1/2 border-border px-4 py-3",
            index % 2 === 1 && "border-l",
            index >= 2 && "border-t",
          )}
        >
          <Stat label={label} value={value} />
        </View>
      ))}
    </Card>
  );
}
