import { useLingui } from "@lingui/react/macro";
import IconArchive from "@tabler/icons-react-native/IconArchive";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { Switch } from "@/components/ui/switch";
import { TaskProgress } from "@/components/ui/task-progress";
import { getErrorCode } from "@/core/app-error";
import { getArchiveContents } from "@/core/backup/archive-contents";
import { ARCHIVE_FILE_TYPE, saveArchive } from "@/core/backup/save-archive";
import { useAction } from "@/hooks/use-action";
import { useLocalQuery } from "@/hooks/use-local-query";
import { useLongTask } from "@/hooks/use-long-task";
import { useServices } from "@/hooks/use-services";
import { getErrorMessage } from "@/lib/error-messages";

import { ArchiveCounts } from "./archive-counts";

function formatFileSize(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1e6);
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}

function SaveFailure({ error }: { error: Error }): ReactNode {
  const { t } = useLingui();
  const message =
    getErrorCode(error) === "not_enough_space"
      ? t`Not enough space. Free up some storage or leave out the films, then try again.`
      : getErrorMessage(error);
  return <Notice isError title={t`The archive wasn’t saved`} message={message} />;
}

export function SaveArchiveScreen(): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const { photos, films, ...counts } = useLocalQuery(["archive-contents"], getArchiveContents);
  const [includesFilms, setIncludesFilms] = useState(true);
  const { progress, runTask, cancel } = useLongTask();
  const save = useAction(
    async () => {
      const path = await runTask((task) => saveArchive(services, { ...task, includesFilms }));
      if (path === null) return;
      await services.shareSheet.shareFile(services.fileStore.getUri(path), ARCHIVE_FILE_TYPE);
    },
    { showsOwnError: true },
  );
  const filmsSize = formatFileSize(films.byteCount);
  const filmCount = includesFilms ? films.ids.size : 0;

  return (
    <ScrollScreen
      footer={
        <>
          {save.error && <SaveFailure error={save.error} />}
          {progress !== null && (
            <TaskProgress label={t`Preparing your archive`} fraction={progress} onCancel={cancel} />
          )}
          <Button label={t`Save archive`} isLoading={save.isPending} onPress={save.run} />
        </>
      }
    >
      <EmptyState
        icon={IconArchive}
        title={t`Your history in one file`}
        message={t`Keep it somewhere safe, or send it to your new phone and restore it there.`}
        className="px-2 py-0"
      />
      <Section
        title={t`In this archive`}
        footer={t`The file isn’t encrypted. Anyone who has it can see your tracks and photos.`}
      >
        <ArchiveCounts counts={{ ...counts, photoCount: photos.ids.size, filmCount }} />
        {films.ids.size > 0 && (
          <RowGroup>
            <Row
              label={t`Include films`}
              detail={t`Adds ${filmsSize} to the file`}
              trailing={
                <Switch
                  label={t`Include films`}
                  value={includesFilms}
                  isDisabled={save.isPending}
                  onChange={setIncludesFilms}
                />
              }
            />
          </RowGroup>
        )}
      </Section>
    </ScrollScreen>
  );
}
