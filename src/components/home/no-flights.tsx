import { useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function NoFlights(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      title={t`No flights yet`}
      message={t`Add a flight to see it on the globe and turn it into a film. Your log stays on this phone.`}
    >
      <Button label={t`Add`} icon={IconPlus} onPress={() => router.navigate("/add")} />
      <Button
        label={t`Import from another app`}
        variant="plain"
        onPress={() => router.navigate("/import")}
      />
    </EmptyState>
  );
}
