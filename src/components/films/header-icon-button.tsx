import type { ReactNode } from "react";

import { Icon, type IconComponent } from "@/components/ui/icon";
import { PressableArea } from "@/components/ui/pressable-area";

interface HeaderIconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function HeaderIconButton({ icon, label, onPress }: HeaderIconButtonProps): ReactNode {
  return (
    <PressableArea
      aria-label={label}
      onPress={onPress}
      className="min-h-11 items-center justify-center px-3"
    >
      <Icon icon={icon} size={22} />
    </PressableArea>
  );
}
