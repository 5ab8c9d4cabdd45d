import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { SkippedRow } from "@/core/imports/parse-flight-log";

const MAX_VALUE_LENGTH = 60;

function describeReason(row: SkippedRow): string {
  const { reason, column } = row;
  const value = row.value.slice(0, MAX_VALUE_LENGTH);
  if (value === "") return t`The “${column}” cell is empty.`;
  switch (reason) {
    case "cancelled":
      return t`This flight was cancelled.`;
    case "unknown_airport":
      return t`No airport matches “${value}”. Use its IATA or ICAO code.`;
    case "invalid_date":
      return t`“${value}” can’t be read as a date. Write it as YYYY-MM-DD.`;
    case "invalid_value":
      return t`“${value}” in the “${column}” cell can’t be read.`;
  }
}

export function SkippedRowSummary({ row }: { row: SkippedRow }): ReactNode {
  const { line } = row;
  const { date, from, to } = row.cells;
  return (
    <View className="flex-1 gap-1">
      <Text variant="mono" className="text-[12px] text-muted" numberOfLines={1}>
        {[t`Line ${line}`, date].filter(Boolean).join(" · ")}
      </Text>
      {from !== "" && to !== "" && (
        <Text className="font-sans-medium" numberOfLines={2}>{t`${from} to ${to}`}</Text>
      )}
      <Text variant="footnote">{describeReason(row)}</Text>
    </View>
  );
}
