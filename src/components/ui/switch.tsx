import type { ReactNode } from "react";
import { Switch as NativeSwitch } from "react-native";

import { COLORS } from "@/lib/colors";

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactNode {
  return (
    <NativeSwitch
      // The native Switch ignores aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={COLORS.foreground}
      trackColor={{ true: COLORS.primary, false: COLORS.border }}
      ios_backgroundColor={COLORS.border}
    />
  );
}
