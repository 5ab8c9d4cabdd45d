import { useLingui } from "@lingui/react/macro";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconCopyOff from "@tabler/icons-react-native/IconCopyOff";
import IconRestore from "@tabler/icons-react-native/IconRestore";
import IconShieldCheck from "@tabler/icons-react-native/IconShieldCheck";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { TaskProgress } from "@/components/ui/task-progress";
import type { RecordCounts } from "@/core/backup/merge-plan";
import { restoreArchive } from "@/core/backup/restore-archive";
import { useAction } from "@/hooks/use-action";
import { useLongTask } from "@/hooks/use-long-task";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/lib/error-messages";

import { ArchiveCounts } from "./archive-counts";

function RestoreResult({ counts }: { counts: RecordCounts }): ReactNode {
  const { t } = useLingui();
  const hasAdditions = Object.values(counts).some((count) => count > 0);
  return (
    <ScrollScreen
      footer={<Button label={t`See your flights`} onPress={() => router.dismissTo("/")} />}
    >
      <EmptyState
        icon={IconCircleCheck}
        title={hasAdditions ? t`Your history is back` : t`You’re up to date`}
        message={t`Everything in the archive is on this phone.`}
        className="px-2 py-0"
      />
      {hasAdditions && (
        <Section title={t`Added`}>
          <ArchiveCounts counts={counts} />
        </Section>
      )}
    </ScrollScreen>
  );
}

export function RestoreArchiveScreen(): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const [counts, setCounts] = useState<RecordCounts | null>(null);
  const { progress, runTask, cancel } = useLongTask();
  const restore = useAction(
    async () => {
      const document = await services.documentPicker.pickDocument();
      if (!document) return;
      setCounts(await runTask((task) => restoreArchive(services, document.uri, task)));
    },
    { showsOwnError: true },
  );
  if (counts) return <RestoreResult counts={counts} />;

  return (
    <ScrollScreen
      footer={
        <>
          {progress !== null && (
            <TaskProgress label={t`Restoring your history`} fraction={progress} onCancel={cancel} />
          )}
          <Button
            label={t`Choose an archive`}
            isLoading={restore.isPending}
            onPress={restore.run}
          />
        </>
      }
    >
      {restore.error ? (
        <Notice
          isError
          title={t`The archive wasn’t restored`}
          message={getErrorMessage(restore.error)}
        />
      ) : (
        <EmptyState
          icon={IconRestore}
          title={t`Pick up where you left off`}
          message={t`Choose the zip file that you saved with “Save an archive” in Settings.`}
          className="px-2 py-0"
        />
      )}
      <RowGroup>
        <Row
          icon={IconCopyOff}
          label={t`Nothing is replaced`}
          detail={t`What’s on this phone stays as it is. Only what’s missing is added.`}
        />
        <Row
          icon={IconShieldCheck}
          label={t`Checked first`}
          detail={t`If the archive is damaged, or you cancel, nothing changes.`}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
