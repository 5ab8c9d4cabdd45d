import { useLingui } from "@lingui/react/macro";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { ImportPreview } from "@/components/import/import-preview";
import { ImportSources } from "@/components/import/import-sources";
import { useLogImport } from "@/hooks/use-log-import";

export default function ImportRoute(): ReactNode {
  const { t } = useLingui();
  const { pickedLog, ...actions } = useLogImport();
  return (
    <>
      <Stack.Screen options={{ title: t`Import flights` }} />
      {pickedLog ? (
        <ImportPreview pickedLog={pickedLog} {...actions} />
      ) : (
        <ImportSources {...actions} />
      )}
    </>
  );
}
