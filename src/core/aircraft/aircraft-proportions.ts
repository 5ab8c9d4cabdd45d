import type { AircraftModelId } from "./aircraft-model";

export type WingtipStyle = "plain" | "canted" | "blended" | "split" | "curved" | "raked" | "fence";

/** Lengths are in metres and angles in degrees. A station is a distance aft of the nose. */
export interface AircraftProportions {
  length: number;
  span: number;
  fuselage: {
    width: number;
    height: number;
    noseLength: number;
    upperDeck?: "hump" | "full";
  };
  wing: {
    /** Leading edge at the side of the fuselage. */
    station: number;
    rootChord: number;
    tipChord: number;
    sweep: number;
    dihedral: number;
    /** Upward deflection of the tip in flight. */
    flex: number;
    isHighMounted?: boolean;
  };
  wingtip: { style: WingtipStyle; size: number };
  tail: { span: number; finHeight: number; isTTail?: boolean };
  engines: {
    type: "underwing" | "rear" | "turboprop";
    diameter: number;
    /** Distance of each engine pair from the centre line. */
    offsets: readonly number[];
  };
}

/** Length, span and fuselage section are those of the variant named; the rest is approximate. */
export const AIRCRAFT_PROPORTIONS: Record<AircraftModelId, AircraftProportions> = {
  // A220-300
  a220: {
    length: 38.7,
    span: 35.1,
    fuselage: { width: 3.5, height: 3.7, noseLength: 6.6 },
    wing: { station: 13.6, rootChord: 6, tipChord: 1.3, sweep: 28, dihedral: 5.5, flex: 0.4 },
    wingtip: { style: "canted", size: 1.7 },
    tail: { span: 12.3, finHeight: 6.3 },
    engines: { type: "underwing", diameter: 2.4, offsets: [5.4] },
  },
  // A320neo
  a320: {
    length: 37.6,
    span: 35.8,
    fuselage: { width: 3.95, height: 4.14, noseLength: 5.6 },
    wing: { station: 12.6, rootChord: 6.2, tipChord: 1.5, sweep: 27, dihedral: 5, flex: 0.3 },
    wingtip: { style: "blended", size: 2.4 },
    tail: { span: 12.5, finHeight: 6 },
    engines: { type: "underwing", diameter: 2.5, offsets: [5.75] },
  },
  // A330-300
  a330: {
    length: 63.7,
    span: 60.3,
    fuselage: { width: 5.64, height: 5.64, noseLength: 9.2 },
    wing: { station: 22.6, rootChord: 10.6, tipChord: 2.4, sweep: 32, dihedral: 5, flex: 0.9 },
    wingtip: { style: "canted", size: 2.3 },
    tail: { span: 19.4, finHeight: 8.8 },
    engines: { type: "underwing", diameter: 3.3, offsets: [9.4] },
  },
  // A340-600
  a340: {
    length: 75.4,
    span: 63.5,
    fuselage: { width: 5.64, height: 5.64, noseLength: 9.2 },
    wing: { station: 27.6, rootChord: 12.2, tipChord: 2.5, sweep: 33, dihedral: 5, flex: 0.8 },
    wingtip: { style: "canted", size: 2.3 },
    tail: { span: 22.6, finHeight: 9 },
    engines: { type: "underwing", diameter: 3.1, offsets: [9.4, 19.3] },
  },
  // A350-900
  a350: {
    length: 66.8,
    span: 64.8,
    fuselage: { width: 5.96, height: 6.09, noseLength: 10.8 },
    wing: { station: 22.8, rootChord: 13, tipChord: 2.7, sweep: 35, dihedral: 5, flex: 1.2 },
    wingtip: { style: "curved", size: 3.6 },
    tail: { span: 19, finHeight: 9.4 },
    engines: { type: "underwing", diameter: 3.9, offsets: [10.5] },
  },
  // A380-800
  a380: {
    length: 72.7,
    span: 79.8,
    fuselage: { width: 7.14, height: 8.41, noseLength: 11.5, upperDeck: "full" },
    wing: { station: 21.2, rootChord: 17.8, tipChord: 3.9, sweep: 36, dihedral: 6, flex: 0.4 },
    wingtip: { style: "fence", size: 1.5 },
    tail: { span: 30.4, finHeight: 13.6 },
    engines: { type: "underwing", diameter: 3.9, offsets: [14.8, 25.7] },
  },
  // 737 MAX 8
  b737: {
    length: 39.5,
    span: 35.9,
    fuselage: { width: 3.76, height: 4.01, noseLength: 6.6 },
    wing: { station: 14.6, rootChord: 6.5, tipChord: 1.3, sweep: 28, dihedral: 6, flex: 0.2 },
    wingtip: { style: "split", size: 2.6 },
    tail: { span: 14.4, finHeight: 7.1 },
    engines: { type: "underwing", diameter: 2.25, offsets: [4.9] },
  },
  // 747-400
  b747: {
    length: 70.7,
    span: 64.4,
    fuselage: { width: 6.5, height: 6.8, noseLength: 11.5, upperDeck: "hump" },
    wing: { station: 20.6, rootChord: 14.6, tipChord: 3.7, sweep: 41, dihedral: 6.5, flex: 0.3 },
    wingtip: { style: "canted", size: 1.9 },
    tail: { span: 22.2, finHeight: 10.4 },
    engines: { type: "underwing", diameter: 3, offsets: [11.7, 21] },
  },
  // 767-300ER
  b767: {
    length: 54.9,
    span: 47.6,
    fuselage: { width: 5.03, height: 5.41, noseLength: 8.2 },
    wing: { station: 20.4, rootChord: 9.4, tipChord: 2.3, sweep: 34, dihedral: 6, flex: 0.3 },
    wingtip: { style: "plain", size: 0.4 },
    tail: { span: 18.6, finHeight: 9 },
    engines: { type: "underwing", diameter: 2.9, offsets: [7.9] },
  },
  // 777-300ER
  b777: {
    length: 73.9,
    span: 64.8,
    fuselage: { width: 6.2, height: 6.2, noseLength: 10 },
    wing: { station: 27.4, rootChord: 13.4, tipChord: 2.6, sweep: 34.5, dihedral: 6, flex: 1 },
    wingtip: { style: "raked", size: 2.9 },
    tail: { span: 21.5, finHeight: 9.8 },
    engines: { type: "underwing", diameter: 4.15, offsets: [9.7] },
  },
  // 787-9
  b787: {
    length: 62.8,
    span: 60.1,
    fuselage: { width: 5.77, height: 5.97, noseLength: 10.6 },
    wing: { station: 22.2, rootChord: 11.8, tipChord: 2.4, sweep: 35, dihedral: 6, flex: 2.4 },
    wingtip: { style: "raked", size: 4 },
    tail: { span: 19.8, finHeight: 9.2 },
    engines: { type: "underwing", diameter: 3.65, offsets: [9.9] },
  },
  // E190
  "e-jet": {
    length: 36.2,
    span: 28.7,
    fuselage: { width: 3.01, height: 3.35, noseLength: 5.8 },
    wing: { station: 13.4, rootChord: 5.4, tipChord: 1.3, sweep: 27, dihedral: 5, flex: 0.2 },
    wingtip: { style: "canted", size: 1.7 },
    tail: { span: 12.1, finHeight: 5.5 },
    engines: { type: "underwing", diameter: 1.9, offsets: [4.5] },
  },
  // CRJ900
  crj: {
    length: 36.2,
    span: 24.9,
    fuselage: { width: 2.69, height: 2.69, noseLength: 5.6 },
    wing: { station: 15.8, rootChord: 5.2, tipChord: 1.2, sweep: 29, dihedral: 3, flex: 0.15 },
    wingtip: { style: "canted", size: 1.4 },
    tail: { span: 8.5, finHeight: 3.9, isTTail: true },
    engines: { type: "rear", diameter: 1.55, offsets: [2.4] },
  },
  // ATR 72-600
  atr: {
    length: 27.2,
    span: 27.1,
    fuselage: { width: 2.87, height: 2.7, noseLength: 4.2 },
    wing: {
      station: 10.9,
      rootChord: 2.7,
      tipChord: 1.55,
      sweep: 3,
      dihedral: 1.5,
      flex: 0.1,
      isHighMounted: true,
    },
    wingtip: { style: "plain", size: 0.25 },
    tail: { span: 7.3, finHeight: 4.3, isTTail: true },
    engines: { type: "turboprop", diameter: 1.15, offsets: [4.05] },
  },
};
