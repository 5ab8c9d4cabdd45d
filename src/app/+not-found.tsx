import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

import { MissingScreen } from "@/components/navigation/missing-screen";

export default function NotFoundRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <MissingScreen
      title={t`Nothing here`}
      message={t`This link doesn’t lead anywhere in Overwing.`}
    />
  );
}
