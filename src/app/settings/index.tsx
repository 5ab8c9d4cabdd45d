import { useLingui } from "@lingui/react/macro";
import IconShieldLock from "@tabler/icons-react-native/IconShieldLock";
import IconWorld from "@tabler/icons-react-native/IconWorld";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { LockScreenSettings } from "@/components/following/lock-screen-settings";
import { HistorySettings } from "@/components/history/history-settings";
import { DeleteAllSection } from "@/components/settings/delete-all-section";
import { RegistrationsCard } from "@/components/settings/registrations-card";
import { UnitsSection } from "@/components/settings/units-section";
import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";

export default function SettingsRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t`Settings` }} />
      <LockScreenSettings />
      <RegistrationsCard />
      <UnitsSection />
      <HistorySettings />
      <Section title={t`About`}>
        <RowGroup>
          <Row
            icon={IconWorld}
            label={t`Imagery and data credits`}
            isLink
            onPress={() => router.navigate("/settings/credits")}
          />
          <Row
            icon={IconShieldLock}
            label={t`Privacy`}
            isLink
            onPress={() => router.navigate("/settings/privacy")}
          />
        </RowGroup>
      </Section>
      <DeleteAllSection />
    </ScrollScreen>
  );
}
