import type { AppPage } from "../tools/app-page";

/** Saves the screen as `<name>.png`. `isMain` also saves it with large text and on a small phone. */
export type Capture = (name: string, options?: { isMain?: boolean }) => Promise<void>;

/** Starts from a fresh install. Each file in scenarios/ exports its scenarios by name. */
export type Scenario = (app: AppPage, capture: Capture) => Promise<void>;
