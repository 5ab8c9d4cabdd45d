import { useLingui } from "@lingui/react/macro";
import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import IconPlaneTilt from "@tabler/icons-react-native/IconPlaneTilt";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import type { RecordCounts } from "@/core/backup/merge-plan";
import { formatInteger } from "@/utils/format";

export function ArchiveCounts({ counts }: { counts: RecordCounts }): ReactNode {
  const { t } = useLingui();
  const rows = [
    { icon: IconPlaneTilt, label: t`Flights and routes`, count: counts.flightCount },
    { icon: IconCurrentLocation, label: t`GPS recordings`, count: counts.recordingCount },
    { icon: IconPhoto, label: t`Photos`, count: counts.photoCount },
    { icon: IconMovie, label: t`Films`, count: counts.filmCount },
  ];
  return (
    <RowGroup>
      {rows.map(({ icon, label, count }) => (
        <Row
          key={label}
          icon={icon}
          label={label}
          trailing={<Text className="font-mono-medium">{formatInteger(count)}</Text>}
        />
      ))}
    </RowGroup>
  );
}
