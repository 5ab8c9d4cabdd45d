import { useLingui } from "@lingui/react/macro";
import IconChartBar from "@tabler/icons-react-native/IconChartBar";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function NoStatistics(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Stack.Screen
        options={{ title: t`Statistics`, headerTitle: undefined, headerRight: undefined }}
      />
      <EmptyState
        icon={IconChartBar}
        title={t`Nothing to count yet`}
        message={t`Your figures start with your first departure. Past flights count too.`}
        className="flex-1 pb-24"
      >
        <Button label={t`Import from another app`} onPress={() => router.navigate("/import")} />
        <Button
          label={t`Add a past flight`}
          variant="plain"
          onPress={() => router.navigate("/add")}
        />
      </EmptyState>
    </>
  );
}
