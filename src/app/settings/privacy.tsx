import { useLingui } from "@lingui/react/macro";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconDeviceMobile from "@tabler/icons-react-native/IconDeviceMobile";
import IconSend from "@tabler/icons-react-native/IconSend";
import IconUserOff from "@tabler/icons-react-native/IconUserOff";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";

export default function PrivacyRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t`Privacy` }} />
      <Text variant="display" role="heading">{t`Your travels are yours`}</Text>
      <RowGroup>
        <Row
          icon={IconUserOff}
          label={t`No account, no ads`}
          detail={t`Overwing has no sign-in, analytics or tracking.`}
        />
        <Row
          icon={IconDeviceMobile}
          label={t`Stored on this phone`}
          detail={t`GPS tracks, photos and films leave it only when you share or export them.`}
        />
        <Row
          icon={IconSend}
          label={t`What the server sees`}
          detail={t`To look up or follow a flight: its number, date and airports, a push token, and random IDs for the flight and this install. Never your position.`}
        />
        <Row
          icon={IconCloudOff}
          label={t`Not in cloud backups`}
          detail={t`Your log is left out of iCloud and Android backups. To move to a new phone, save an archive in Settings.`}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
