import { useLingui } from "@lingui/react/macro";
import IconPlaneOff from "@tabler/icons-react-native/IconPlaneOff";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

/** Shown in place of a screen whose subject does not exist. */
export function MissingScreen({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState icon={IconPlaneOff} title={title} message={message} className="flex-1 pb-24">
      <Stack.Screen options={{ title: "" }} />
      <Button label={t`Back to Flights`} onPress={() => router.dismissTo("/")} />
    </EmptyState>
  );
}
