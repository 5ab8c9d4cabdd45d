import type { ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { COLORS } from "@/lib/colors";
import { cn } from "@/utils/cn";

import { FieldError } from "./field-error";
import { MAX_FONT_SCALE, Text } from "./text";

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input in the app's colours. */
export function Input({ className, ...props }: InputProps): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS.placeholder}
      selectionColor={COLORS.primary}
      className={cn("min-h-11 p-0 font-sans text-[17px] text-foreground outline-0", className)}
      {...props}
    />
  );
}

/** A labelled input with its error, as one line of a `RowGroup`. */
export function TextField({
  label,
  error,
  ...props
}: InputProps & { label: string; error?: string }): ReactNode {
  return (
    <View className={cn("px-4 pt-3", error && "pb-3")}>
      <Text variant="caption" aria-hidden className="-mb-1">
        {label}
      </Text>
      <Input aria-label={label} {...props} />
      <FieldError message={error} />
    </View>
  );
}
