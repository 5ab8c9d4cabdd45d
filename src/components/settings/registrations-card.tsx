import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { getRemainingRegistrations } from "@/core/settings/entitlement";
import { useEntitlement } from "@/hooks/use-settings";
import { cn } from "@/utils/cn";

export function RegistrationsCard(): ReactNode {
  const { t } = useLingui();
  const entitlement = useEntitlement();
  const remainingCount = getRemainingRegistrations(entitlement);
  const { freeTotal } = entitlement;
  return (
    <Section
      title={t`Flight paths`}
      footer={t`One is used each time you save a public flight path. Searching, adding by airport, GPS recording and films never use one.`}
    >
      <Card
        accessible
        aria-label={t`${remainingCount} of ${freeTotal} free registrations left`}
        className="gap-3 p-4"
      >
        <View className="flex-row items-center justify-between gap-3">
          <Text className="shrink">{t`Free registrations left`}</Text>
          <Text variant="figure">{remainingCount}</Text>
        </View>
        <View className="flex-row gap-1.5">
          {Array.from({ length: freeTotal }, (_, index) => (
            <View
              key={index}
              className={cn(
                "h-1.5 flex-1 rounded-full",
                index < remainingCount ? "bg-primary" : "bg-border",
              )}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
