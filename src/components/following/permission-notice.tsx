import { useLingui } from "@lingui/react/macro";
import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import IconLockOff from "@tabler/icons-react-native/IconLockOff";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useAction } from "@/hooks/use-action";
import { useAreNotificationsDenied, useIsLockScreenDenied } from "@/hooks/use-following";
import { useServices } from "@/hooks/use-services";

/** Explains what the system settings prevent. For screens on which following is switched on. */
export function PermissionNotice(): ReactNode {
  const { t } = useLingui();
  const { lockScreen, notifications, openSystemSettings } = useServices();
  const isLockScreenDenied = useIsLockScreenDenied();
  const areNotificationsDenied = useAreNotificationsDenied();
  const openSettings = useAction(openSystemSettings);
  // iOS lists an app's notification settings only after it has asked, as a restored one has not.
  const allowNotifications = useAction(async () => {
    if (!(await notifications.requestPermission())) await openSystemSettings();
  });

  if (lockScreen.kind === "liveActivity" && isLockScreenDenied) {
    return (
      <Notice
        icon={IconLockOff}
        title={t`Live Activities are off`}
        message={t`Allow them for Overwing in Settings to see your flight on the Lock Screen.`}
      >
        <Button label={t`Open Settings`} variant="secondary" onPress={openSettings.run} />
      </Notice>
    );
  }
  if (!areNotificationsDenied) return null;
  return (
    <Notice
      icon={IconBellOff}
      title={t`Notifications are off`}
      message={
        lockScreen.kind === "liveActivity"
          ? t`Without them, Overwing can’t remind you to start following when it’s closed or offline.`
          : t`Overwing shows your flight as a notification. Allow them in Settings to see it on the Lock Screen.`
      }
    >
      <Button label={t`Open Settings`} variant="secondary" onPress={allowNotifications.run} />
    </Notice>
  );
}
