/** The colour tokens of global.css, for Skia, icons and native props that take no class name. */
export const COLORS = {
  background: "#05070d",
  card: "#10141d",
  raised: "#1b212e",
  border: "#232a38",
  foreground: "#f4efe6",
  muted: "#9aa1b0",
  placeholder: "#788092",
  primary: "#f5a843",
  onPrimary: "#1a1003",
  live: "#4ade8b",
  sky: "#6cc4f7",
  destructive: "#ff6b61",
} as const;

export type ColorName = keyof typeof COLORS;
