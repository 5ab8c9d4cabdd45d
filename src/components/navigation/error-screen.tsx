import { useLingui } from "@lingui/react/macro";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={IconAlertTriangle}
      title={t`Something went wrong`}
      message={t`Nothing was deleted. If this keeps happening, free up some storage and reopen Overwing.`}
      className="flex-1 bg-background"
    >
      <Button label={t`Try again`} onPress={retry} />
    </EmptyState>
  );
}
