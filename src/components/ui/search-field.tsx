import { useLingui } from "@lingui/react/macro";
import IconCircleXFilled from "@tabler/icons-react-native/IconCircleXFilled";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import type { ReactNode } from "react";
import { View, type TextInputProps } from "react-native";

import { Icon } from "./icon";
import { PressableArea } from "./pressable-area";
import { Input } from "./text-field";

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useLingui();
  return (
    <View className="flex-row items-center gap-2 rounded-full border border-border bg-card pl-4">
      <Icon icon={IconSearch} size={18} color="muted" />
      <Input
        aria-label={label}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={60}
        className="min-w-0 flex-1 text-[16px]"
        {...props}
      />
      {props.value !== "" && (
        <PressableArea
          aria-label={t`Clear search`}
          onPress={() => props.onChangeText("")}
          className="size-11 items-center justify-center"
        >
          <Icon icon={IconCircleXFilled} size={18} color="muted" />
        </PressableArea>
      )}
    </View>
  );
}
