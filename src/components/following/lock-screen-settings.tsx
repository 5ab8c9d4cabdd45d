import { useLingui } from "@lingui/react/macro";
import IconDeviceMobile from "@tabler/icons-react-native/IconDeviceMobile";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Switch } from "@/components/ui/switch";
import { enableLockScreen } from "@/core/following/follows";
import { updateSettings } from "@/core/settings/settings";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";

import { PermissionNotice } from "./permission-notice";

export function LockScreenSettings(): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const { lockScreenEnabled } = useSettings();
  const setEnabled = useAction((isEnabled: boolean) =>
    isEnabled
      ? enableLockScreen(services)
      : updateSettings(services.database, { lockScreenEnabled: false }),
  );
  const label = t`Lock Screen following`;

  return (
    <Section
      title={t`Lock Screen`}
      footer={t`Shows each flight’s position and time left, from 30 minutes before departure. For live positions, the server is told which flights you added by number. It never gets your location.`}
    >
      <RowGroup>
        <Row
          icon={IconDeviceMobile}
          label={label}
          trailing={<Switch label={label} value={lockScreenEnabled} onChange={setEnabled.run} />}
        />
      </RowGroup>
      {lockScreenEnabled && <PermissionNotice />}
    </Section>
  );
}
