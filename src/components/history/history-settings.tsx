import { useLingui } from "@lingui/react/macro";
import IconArchive from "@tabler/icons-react-native/IconArchive";
import IconFileExport from "@tabler/icons-react-native/IconFileExport";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconRestore from "@tabler/icons-react-native/IconRestore";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { shareFlightsCsv } from "@/core/exports/share-exports";
import { useAction } from "@/hooks/use-action";
import { useFlights } from "@/hooks/use-flights";
import { useServices } from "@/hooks/use-services";

export function HistorySettings(): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const isLogEmpty = useFlights().length === 0;
  const exportCsv = useAction(() => shareFlightsCsv(services));
  return (
    <Section
      title={t`Your history`}
      footer={t`Phone backups leave Overwing out. Save an archive to keep your history or move it to a new phone.`}
    >
      <RowGroup>
        <Row
          icon={IconFileImport}
          label={t`Import flights`}
          isLink
          onPress={() => router.navigate("/import")}
        />
        <Row
          icon={IconFileExport}
          label={t`Export flights as CSV`}
          isDisabled={isLogEmpty}
          isLoading={exportCsv.isPending}
          onPress={exportCsv.run}
        />
        <Row
          icon={IconArchive}
          label={t`Save an archive`}
          isLink
          isDisabled={isLogEmpty}
          onPress={() => router.navigate("/archive/save")}
        />
        <Row
          icon={IconRestore}
          label={t`Restore from an archive`}
          isLink
          onPress={() => router.navigate("/archive/restore")}
        />
      </RowGroup>
    </Section>
  );
}
