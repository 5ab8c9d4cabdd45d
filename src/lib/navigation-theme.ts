import { DarkTheme, type Theme } from "expo-router/react-navigation";

import { COLORS } from "./colors";

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.primary,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.foreground,
    border: COLORS.background,
  },
};

export const STACK_OPTIONS = {
  headerShadowVisible: false,
  headerTintColor: COLORS.foreground,
  headerTitleAlign: "center",
  headerTitleStyle: { fontFamily: "DMSans-SemiBold", fontSize: 17 },
  headerBackButtonDisplayMode: "minimal",
} as const;

/** For a screen whose globe or video runs under the header. */
export const TRANSPARENT_HEADER_OPTIONS = { headerTransparent: true, headerTitle: "" } as const;
