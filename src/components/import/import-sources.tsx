import { useLingui } from "@lingui/react/macro";
import IconArchive from "@tabler/icons-react-native/IconArchive";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { TaskProgress } from "@/components/ui/task-progress";
import type { LogImport } from "@/hooks/use-log-import";
import { getErrorMessage } from "@/lib/error-messages";

export function ImportSources({
  pickFile,
  progress,
  cancel,
}: Pick<LogImport, "pickFile" | "progress" | "cancel">): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollScreen
      footer={
        <>
          {progress !== null && (
            <TaskProgress label={t`Reading your flights`} fraction={progress} onCancel={cancel} />
          )}
          <Button
            label={pickFile.error ? t`Choose another file` : t`Choose a CSV file`}
            isLoading={pickFile.isPending}
            onPress={pickFile.run}
          />
        </>
      }
    >
      {pickFile.error ? (
        <Notice isError title={t`Nothing was imported`} message={getErrorMessage(pickFile.error)} />
      ) : (
        <EmptyState
          icon={IconFileImport}
          title={t`Bring your flights along`}
          message={t`You’ll see what’s new before anything is saved. Importing uses no registrations.`}
          className="px-2 py-0"
        />
      )}
      <Section
        title={t`Export a CSV file from`}
        footer={t`The file is read on this phone. Booking references, seats and notes aren’t kept.`}
      >
        <RowGroup>
          <Row label="Flighty" detail={t`In the app’s settings, export your flights`} />
          <Row label="myFlightradar24" detail={t`On the website: Settings, then Export`} />
          <Row label="OpenFlights" detail={t`On the website: List flights, then Export`} />
          <Row label="Overwing" detail={t`In Settings: Export flights as CSV`} />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon={IconArchive}
          label={t`Restore an Overwing archive`}
          isLink
          onPress={() => router.navigate("/archive/restore")}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
