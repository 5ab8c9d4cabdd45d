import type { ReactNode } from "react";
import { ScrollView } from "react-native";

/** A row of tiles that scrolls under the screen's margins. */
export function MediaStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
