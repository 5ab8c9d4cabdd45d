/** The theme's colours, which Skia cannot read from the style sheet. */
export const FILM_COLORS = {
  background: "#05070D",
  text: "#F4EFE6",
  muted: "#B9C0CE",
  accent: "#F5A843",
  trail: "#FFCB72",
  sea: "#E2F1FF",
  seaScrim: "rgba(4, 20, 48, 0.66)",
  scrim: "rgba(5, 7, 13, 0.78)",
  sunFilter: "#9A5420",
  hairline: "rgba(244, 239, 230, 0.24)",
  shadow: "rgba(2, 6, 16, 0.8)",
} as const;
