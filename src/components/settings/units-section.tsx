import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { updateSettings, type Units } from "@/core/settings/settings";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useUnits } from "@/hooks/use-settings";

export function UnitsSection(): ReactNode {
  const { t } = useLingui();
  const { database } = useServices();
  const units = useUnits();
  const changeUnits = useAction((value: Units) => updateSettings(database, { units: value }));
  return (
    <Section title={t`Units`}>
      <SegmentedControl
        label={t`Units`}
        options={[
          { value: "km", label: t`Kilometres` },
          { value: "mi", label: t`Miles` },
        ]}
        value={units}
        onChange={changeUnits.run}
      />
    </Section>
  );
}
