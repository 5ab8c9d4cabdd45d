import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";

interface ArchiveProgressProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

export function ArchiveProgress({ label, fraction, onCancel }: ArchiveProgressProps): ReactNode {
  const { t } = useLingui();
  return (
    <View className="gap-3">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text className="shrink font-sans-medium">{label}</Text>
        <Text variant="mono" className="text-muted">{`${Math.round(fraction * 100)}%`}</Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      <Button label={t`Cancel`} variant="secondary" onPress={onCancel} />
    </View>
  );
}
