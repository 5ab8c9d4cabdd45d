@import "tailwindcss";
@import "uniwind";

/* The dev panel uses the same classes. */
@source "../dev/panel";
@source "../dev/fakes";

@theme {
  /* One family per weight, because Android does not select a loaded font by weight. */
  --font-sans: "DMSans-Regular";
  --font-sans-medium: "DMSans-Medium";
  --font-sans-semibold: "DMSans-SemiBold";
  --font-display: "DMSerifDisplay-Regular";
  --font-mono: "GeistMono-Regular";
  --font-mono-medium: "GeistMono-Medium";

  --color-background: #05070d;
  --color-card: #10141d;
  --color-raised: #1b212e;
  --color-border: #232a38;
  --color-foreground: #f4efe6;
  --color-muted: #9aa1b0;
  --color-placeholder: #788092;
  --color-primary: #f5a843;
  --color-on-primary: #1a1003;
  --color-live: #4ade8b;
  --color-sky: #6cc4f7;
  --color-destructive: #ff6b61;

  --radius-card: 16px;
}
