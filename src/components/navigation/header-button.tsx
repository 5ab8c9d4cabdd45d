import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { PressableArea } from "@/components/ui/pressable-area";
import { Text } from "@/components/ui/text";

/** A text button for a stack header. */
export function HeaderButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <PressableArea onPress={onPress} className="min-h-11 min-w-11 items-center justify-center px-3">
      <Text className="font-sans-medium" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </PressableArea>
  );
}

function CancelButton(): ReactNode {
  const { t } = useLingui();
  return <HeaderButton label={t`Cancel`} onPress={router.back} />;
}

/** The `headerLeft` of a modal screen. */
export function renderCancelButton(): ReactNode {
  return <CancelButton />;
}
