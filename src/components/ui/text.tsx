import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { cn } from "@/utils/cn";

const VARIANT_CLASSES = {
  display: "font-display text-[34px] leading-[40px]",
  title: "font-display text-[24px] leading-[30px]",
  headline: "font-sans-semibold text-[17px] leading-[22px]",
  body: "font-sans text-[16px] leading-[22px]",
  footnote: "font-sans text-[14px] leading-[19px] text-muted",
  caption: "font-sans-medium text-[12px] leading-[16px] text-muted",
  overline: "font-sans-semibold text-[12px] leading-[16px] uppercase tracking-[1px] text-muted",
  figure: "font-mono-medium text-[22px] leading-[28px]",
  mono: "font-mono text-[13px] leading-[18px]",
} as const;

export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export function Text({ variant = "body", className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={cn("text-foreground", VARIANT_CLASSES[variant], className)}
      {...props}
    />
  );
}
