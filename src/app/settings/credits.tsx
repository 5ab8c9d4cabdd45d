import { useLingui } from "@lingui/react/macro";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { ProviderCredits } from "@/components/lookup/provider-credits";
import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";

export default function CreditsRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t`Credits` }} />
      <Section title={t`Imagery`}>
        <RowGroup>
          <Row
            label={t`Earth by day`}
            detail={t`NASA Earth Observatory, Blue Marble. Public domain.`}
          />
          <Row
            label={t`Night lights and clouds`}
            detail={t`NASA Visible Earth, as prepared by the FlightGear project.`}
          />
          <Row label={t`Relief, coastlines and seas`} detail={t`Natural Earth. Public domain.`} />
        </RowGroup>
      </Section>
      <Section title={t`Places`}>
        <RowGroup>
          <Row
            label={t`Airports`}
            detail={t`OurAirports (ODbL), Open Travel Data (CC BY) and airport-data-js (CC BY 4.0).`}
          />
          <Row label={t`Cities`} detail={t`GeoNames (CC BY 4.0).`} />
          <Row label={t`Time zones`} detail={t`© OpenStreetMap contributors (ODbL).`} />
        </RowGroup>
      </Section>
      <ProviderCredits />
      <Section title={t`Design`}>
        <RowGroup>
          <Row
            label={t`Typefaces`}
            detail={t`DM Sans, DM Serif Display and Geist Mono (SIL Open Font License).`}
          />
          <Row label={t`Icons`} detail={t`Tabler Icons (MIT).`} />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
