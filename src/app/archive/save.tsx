import { useLingui } from "@lingui/react/macro";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { SaveArchiveScreen } from "@/components/history/save-archive-screen";

export default function SaveArchiveRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Stack.Screen options={{ title: t`Save an archive` }} />
      <SaveArchiveScreen />
    </>
  );
}
