import type { AircraftModelId } from "@/core/aircraft/aircraft-model";
import a220 from "@assets/aircraft/a220.png";
import a320 from "@assets/aircraft/a320.png";
import a330 from "@assets/aircraft/a330.png";
import a340 from "@assets/aircraft/a340.png";
import a350 from "@assets/aircraft/a350.png";
import a380 from "@assets/aircraft/a380.png";
import atr from "@assets/aircraft/atr.png";
import b737 from "@assets/aircraft/b737.png";
import b747 from "@assets/aircraft/b747.png";
import b767 from "@assets/aircraft/b767.png";
import b777 from "@assets/aircraft/b777.png";
import b787 from "@assets/aircraft/b787.png";
import crj from "@assets/aircraft/crj.png";
import eJet from "@assets/aircraft/e-jet.png";

/** Rendered from the film's meshes by `npm run generate:aircraft-thumbnails`. */
export const AIRCRAFT_THUMBNAILS: Record<AircraftModelId, number> = {
  a220,
  a320,
  a330,
  a340,
  a350,
  a380,
  atr,
  b737,
  b747,
  b767,
  b777,
  b787,
  crj,
  "e-jet": eJet,
};
