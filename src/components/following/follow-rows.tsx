import { useLingui } from "@lingui/react/macro";
import IconDeviceMobile from "@tabler/icons-react-native/IconDeviceMobile";
import IconDeviceMobileCheck from "@tabler/icons-react-native/IconDeviceMobileCheck";
import IconDeviceMobileX from "@tabler/icons-react-native/IconDeviceMobileX";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/row";
import type { FollowView } from "@/core/following/follow-view";
import { enableLockScreen, startFollowing, stopFollowing } from "@/core/following/follows";
import { useAction } from "@/hooks/use-action";
import { useConfirmation } from "@/hooks/use-confirmation";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";

export function FollowRow({ view }: { view: FollowView }): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const confirm = useConfirmation();
  const { lockScreenEnabled } = useSettings();
  const follow = useAction(async () => {
    if (!lockScreenEnabled) {
      const isConfirmed = await confirm({
        title: t`Turn on Lock Screen following?`,
        message: t`This flight and your next ones will appear on the Lock Screen from 30 minutes before departure. You can turn it off in Settings.`,
        confirmLabel: t`Turn on`,
      });
      if (!isConfirmed) return;
      await enableLockScreen(services);
    }
    startFollowing(services.database, view.flight.id);
  });
  const detail = view.isPending ? t`From 30 minutes before departure` : undefined;

  return (
    <Row
      icon={IconDeviceMobile}
      label={t`Follow on Lock Screen`}
      detail={detail}
      onPress={follow.run}
    />
  );
}

export function StopRow({ view }: { view: FollowView }): ReactNode {
  const { t } = useLingui();
  const { database } = useServices();
  const stop = useAction(() => stopFollowing(database, view.flight.id));
  const { startError } = view.follow;
  const stopButton = (
    <Button label={t`Stop`} variant="plain" className="-my-2 -mr-3 px-3" onPress={stop.run} />
  );

  if (view.isPending) {
    return (
      <Row
        icon={IconDeviceMobileCheck}
        label={t`Following on Lock Screen`}
        detail={t`From 30 minutes before departure`}
        trailing={stopButton}
      />
    );
  }
  return (
    <Row
      icon={startError ? IconDeviceMobileX : IconDeviceMobileCheck}
      label={startError ? t`Not on your Lock Screen` : t`On your Lock Screen`}
      detail={startError === "failed" ? t`Couldn’t start. Trying again…` : undefined}
      trailing={stopButton}
    />
  );
}
