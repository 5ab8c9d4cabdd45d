import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";

export default function AddByNumberRoute(): ReactNode {
  return <Button label="Add by airport" onPress={() => router.push("/add/airport")} />;
}
