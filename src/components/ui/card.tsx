import { Children, Fragment, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { cn } from "@/utils/cn";

export function Card({ className, style, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={cn("overflow-hidden rounded-card border border-border bg-card", className)}
      style={[{ borderCurve: "continuous" }, style]}
      {...props}
    />
  );
}

export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={cn("h-px bg-border", className)} />;
}

/** A card whose children are separated by inset dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key: string }).key}>
          {index > 0 && <Divider className="ml-4" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
