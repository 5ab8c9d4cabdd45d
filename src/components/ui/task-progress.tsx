import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";

interface TaskProgressProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

/** Goes above the button that started the task, so that a double tap on it cannot hit Cancel. */
export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactNode {
  const { t } = useLingui();
  return (
    <View className="px-1 pb-2">
      <View className="flex-row items-center gap-2">
        <Text className="shrink py-1 font-sans-medium">{label}</Text>
        <Text variant="mono" className="grow text-muted">{`${Math.round(fraction * 100)}%`}</Text>
        <Button label={t`Cancel`} variant="plain" className="-mr-3 px-3" onPress={onCancel} />
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
