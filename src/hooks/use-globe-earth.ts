import { useEffect, useState } from "react";

import { loadEarth, type Earth } from "@/render/globe/load-earth";

/** Null until the imagery is decoded. Without it a screen shows its background and still works. */
export function useGlobeEarth(isNeeded: boolean): Earth | null {
  const [earth, setEarth] = useState<Earth | null>(null);
  useEffect(() => {
    if (!isNeeded) return;
    loadEarth("standard").then(setEarth, (error: unknown) =>
      console.warn("The globe's imagery failed to load.", error),
    );
  }, [isNeeded]);
  return earth;
}
