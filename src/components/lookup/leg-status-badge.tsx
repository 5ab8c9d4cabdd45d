import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import type { LegStatus } from "@/core/lookup/leg";

const LEG_STATUSES = {
  scheduled: { label: msg`Scheduled`, color: "muted" },
  airborne: { label: msg`In the air`, color: "live" },
  landed: { label: msg`Landed`, color: "muted" },
  diverted: { label: msg`Diverted`, color: "primary" },
  cancelled: { label: msg`Cancelled`, color: "destructive" },
} as const;

export function LegStatusBadge({ status }: { status: LegStatus }): ReactNode {
  const { t } = useLingui();
  if (status === "unknown") return null;
  return <Badge label={t(LEG_STATUSES[status].label)} color={LEG_STATUSES[status].color} />;
}
