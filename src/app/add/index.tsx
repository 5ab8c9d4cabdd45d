import { useLingui } from "@lingui/react/macro";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { LookupForm } from "@/components/lookup/lookup-form";
import { renderCancelButton } from "@/components/navigation/header-button";

export default function AddByNumberRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Stack.Screen options={{ title: t`Add flight`, headerLeft: renderCancelButton }} />
      <LookupForm />
    </>
  );
}
