import { COLORS } from "@/lib/colors";

export const FILM_COLORS = {
  background: COLORS.background,
  text: COLORS.foreground,
  muted: "#B9C0CE",
  accent: COLORS.primary,
  trail: "#FFCB72",
  sea: "#E2F1FF",
  seaScrim: "rgba(4, 20, 48, 0.66)",
  scrim: "rgba(5, 7, 13, 0.78)",
  sunFilter: "#9A5420",
  hairline: "rgba(244, 239, 230, 0.24)",
  shadow: "rgba(2, 6, 16, 0.8)",
} as const;
