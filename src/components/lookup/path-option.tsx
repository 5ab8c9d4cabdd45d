import { useLingui } from "@lingui/react/macro";
import IconBroadcast from "@tabler/icons-react-native/IconBroadcast";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { PathResult } from "@/core/lookup/fetch-legs";
import { getRemainingRegistrations } from "@/core/settings/entitlement";
import { useEntitlement } from "@/hooks/use-settings";
import { getErrorCodeMessage } from "@/lib/error-messages";
import { cn } from "@/utils/cn";

import { describeMissingPath } from "./path-text";

/** Says whether saving will offer the public path. `path` is undefined while it loads. */
export function PathOption({ path }: { path: PathResult | undefined }): ReactNode {
  const { t } = useLingui();
  const hasRegistration = getRemainingRegistrations(useEntitlement()) > 0;

  if (!path) {
    return (
      <Card>
        <Row icon={IconBroadcast} label={t`Looking for the flown path…`} isLoading />
      </Card>
    );
  }
  if (path.status === "unavailable") return null;
  if (path.status !== "found") {
    return (
      <Text variant="footnote" className="px-1">
        {describeMissingPath(path.status)}
      </Text>
    );
  }
  return (
    <Card
      accessible
      testID="path-option"
      aria-disabled={!hasRegistration}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <Icon icon={IconBroadcast} color={hasRegistration ? "sky" : "placeholder"} />
      <View className="flex-1 gap-0.5">
        <Text className={cn(!hasRegistration && "text-placeholder")}>{t`Public flight path`}</Text>
        <Text variant="footnote">
          {hasRegistration
            ? t`Save the route that it really flew.`
            : getErrorCodeMessage("no_registrations_left")}
        </Text>
      </View>
    </Card>
  );
}
