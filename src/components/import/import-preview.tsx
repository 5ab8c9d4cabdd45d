import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { FlashList } from "@shopify/flash-list";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { FlightSummary } from "@/components/flights/flight-summary";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { TaskProgress } from "@/components/ui/task-progress";
import { Text } from "@/components/ui/text";
import type { LoggedFlight, SkippedRow } from "@/core/imports/parse-flight-log";
import type { LogImport, PickedLog } from "@/hooks/use-log-import";

import { PREVIEW_TABS, PreviewTabs, type PreviewTab } from "./preview-tabs";
import { SkippedRowSummary } from "./skipped-row-summary";

type PreviewItem = LoggedFlight | SkippedRow;

interface ImportPreviewProps extends LogImport {
  pickedLog: PickedLog;
}

function PreviewRow({ item }: { item: PreviewItem }): ReactNode {
  const { t } = useLingui();
  const conflictBadge = <Badge label={t`Check times`} color="primary" icon={IconAlertTriangle} />;
  return (
    <Card accessible className="mx-4 mb-2 flex-row px-4 py-3">
      {"reason" in item ? (
        <SkippedRowSummary row={item} />
      ) : (
        <FlightSummary flight={item} badge={item.hasTimeConflict && conflictBadge} />
      )}
    </Card>
  );
}

function PreviewTitle({ pickedLog }: { pickedLog: PickedLog }): ReactNode {
  const { t } = useLingui();
  const { fileName, log, newFlights, duplicateFlights } = pickedLog;
  const { format } = log;
  const nothingNewTitle = duplicateFlights.length > 0 ? t`Nothing new` : t`No flights to import`;
  return (
    <View className="gap-1">
      <Text variant="title" role="heading">
        {newFlights.length > 0 ? t`Your flights from ${format}` : nothingNewTitle}
      </Text>
      <Text variant="mono" className="text-muted" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </Text>
    </View>
  );
}

export function ImportPreview({
  pickedLog,
  progress,
  cancel,
  pickFile,
  saveFlights,
}: ImportPreviewProps): ReactNode {
  const { t } = useLingui();

  const { log, newFlights, duplicateFlights } = pickedLog;
  const rowsByTab: Record<PreviewTab, PreviewItem[]> = {
    // Flights to check come first, so that they are seen in a long list.
    new: [...newFlights].sort((a, b) => Number(b.hasTimeConflict) - Number(a.hasTimeConflict)),
    duplicate: duplicateFlights,
    skipped: log.skippedRows,
  };
  const [tab, setTab] = useState(
    () => PREVIEW_TABS.find((name) => rowsByTab[name].length > 0) ?? "new",
  );
  const emptyMessages = {
    new: t`This file has no new flights.`,
    duplicate: t`None of these flights is in your log yet.`,
    skipped: t`No row was skipped.`,
  };
  const flightCount = newFlights.length;

  return (
    <View className="flex-1">
      <FlashList
        data={rowsByTab[tab]}
        keyExtractor={(item) => String(item.line)}
        getItemType={(item) => ("reason" in item ? "skipped" : "flight")}
        renderItem={({ item }) => <PreviewRow item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 8 }}
        ListHeaderComponent={
          <View className="gap-4 p-4">
            <PreviewTitle pickedLog={pickedLog} />
            <PreviewTabs rowsByTab={rowsByTab} selectedTab={tab} onSelect={setTab} />
          </View>
        }
        ListEmptyComponent={
          <Text className="p-8 text-center text-muted">{emptyMessages[tab]}</Text>
        }
      />
      <ScreenFooter>
        {progress !== null && (
          <TaskProgress label={t`Saving your flights`} fraction={progress} onCancel={cancel} />
        )}
        {flightCount > 0 && (
          <Button
            label={plural(flightCount, { one: "Import # flight", other: "Import # flights" })}
            isLoading={saveFlights.isPending}
            onPress={() => saveFlights.run(log)}
          />
        )}
        <Button
          label={t`Choose another file`}
          variant={flightCount > 0 ? "plain" : "primary"}
          isLoading={pickFile.isPending}
          isDisabled={saveFlights.isPending}
          onPress={pickFile.run}
        />
      </ScreenFooter>
    </View>
  );
}
