import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { STACK_OPTIONS } from "@/lib/navigation-theme";

export default function AddLayout(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
