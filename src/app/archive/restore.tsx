import { useLingui } from "@lingui/react/macro";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { RestoreArchiveScreen } from "@/components/history/restore-archive-screen";

export default function RestoreArchiveRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Stack.Screen options={{ title: t`Restore` }} />
      <RestoreArchiveScreen />
    </>
  );
}
