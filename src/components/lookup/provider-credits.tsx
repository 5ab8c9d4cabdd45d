import { useLingui } from "@lingui/react/macro";
import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { listAttributions } from "@/core/lookup/attributions";
import { useAction } from "@/hooks/use-action";
import { useLocalQuery } from "@/hooks/use-local-query";

/** The credits that lookups have carried. */
export function ProviderCredits(): ReactNode {
  const { t } = useLingui();
  const attributions = useLocalQuery(["attributions"], ({ database }) =>
    listAttributions(database),
  );
  const openLink = useAction(openURL);
  if (attributions.length === 0) return null;
  return (
    <Section title={t`Flight data`}>
      <RowGroup>
        {attributions.map(({ id, text, url, license }) => (
          <Row
            key={id}
            label={text}
            detail={license ?? undefined}
            trailing={<Icon icon={IconExternalLink} size={18} color="muted" />}
            onPress={() => openLink.run(url)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
