export interface CannedLeg {
  flightNumber: string;
  airline: string;
  aircraftType: string;
  from: string;
  to: string;
  /** `HH:mm` at the departure airport. */
  departureTime: string;
  durationMin: number;
  delayMin: number;
  /** Latitude and longitude of the turns between the airports, as `50.1,8.4 50.9,6.2`. */
  waypoints: string;
  /** Fractions of the flight between which the aircraft is not received. */
  receptionGap?: [number, number];
  divertedTo?: string;
  scenario?: "cancelled" | "no_path" | "path_failure" | "lookup_timeout" | "even_dates_only";
}

const CANNED_LEGS: CannedLeg[] = [
  {
    flightNumber: "LH400",
    airline: "Lufthansa",
    aircraftType: "Boeing 747-8",
    from: "FRA",
    to: "JFK",
    departureTime: "10:55",
    durationMin: 530,
    delayMin: 12,
    waypoints:
      "49.99,8.35 50.25,8.1 51.4,6.4 52.8,3.6 55.4,-3.2 58,-10 60,-20 60.5,-30 59.5,-40 57.5,-50 " +
      "54.6,-58 49.6,-65 44.8,-68.6 41.7,-70.6 40.75,-72.4 40.45,-73.3 40.55,-73.6",
    receptionGap: [0.42, 0.52],
  },
  {
    flightNumber: "KL1002",
    airline: "KLM",
    aircraftType: "Boeing 737-800",
    from: "LHR",
    to: "AMS",
    departureTime: "08:40",
    durationMin: 80,
    delayMin: 0,
    waypoints:
      "51.47,-0.6 51.58,-0.62 51.75,-0.1 51.9,1.2 52.15,2.6 52.55,4.1 52.6,4.65 52.45,4.74",
  },
  {
    flightNumber: "QF12",
    airline: "Qantas",
    aircraftType: "Airbus A380-800",
    from: "LAX",
    to: "SYD",
    departureTime: "22:30",
    durationMin: 900,
    delayMin: 8,
    waypoints:
      "33.9,-118.7 32.8,-120.4 27,-131 19.5,-146 12,-157 1,-168 -11,-178 -19,174 -26,164 " +
      "-32.6,154 -34.2,151.6 -34.12,151.23",
    receptionGap: [0.36, 0.66],
  },
  {
    flightNumber: "UA540",
    airline: "United Airlines",
    aircraftType: "Boeing 737 MAX 9",
    from: "SFO",
    to: "DEN",
    departureTime: "08:15",
    durationMin: 155,
    delayMin: 4,
    waypoints:
      "37.75,-122.3 38.2,-121.2 38.9,-117.5 39.4,-112 40.2,-106.5 40.25,-104.9 40.05,-104.68",
  },
  {
    flightNumber: "UA540",
    airline: "United Airlines",
    aircraftType: "Boeing 737 MAX 9",
    from: "DEN",
    to: "SAN",
    departureTime: "13:05",
    durationMin: 145,
    delayMin: 0,
    waypoints: "39.84,-104.95 39.2,-106.4 36.9,-110.2 34.3,-113.4 32.9,-115.6 32.66,-116.85",
  },
  {
    flightNumber: "SQ22",
    airline: "Singapore Airlines",
    aircraftType: "Airbus A350-900",
    from: "SIN",
    to: "EWR",
    departureTime: "00:10",
    durationMin: 1080,
    delayMin: 0,
    waypoints:
      "1.55,104.1 5,107 14,116 23,124 35,140 46,156 56,178 61,-155 60,-125 53,-98 44,-80 41.1,-74.1",
    receptionGap: [0.42, 0.52],
  },
  {
    flightNumber: "EK1",
    airline: "Emirates",
    aircraftType: "Boeing 777-300ER",
    from: "DXB",
    to: "LHR",
    departureTime: "07:45",
    durationMin: 460,
    delayMin: 120,
    waypoints:
      "25.4,55.1 26.9,51.6 30,48 36.5,43.3 41,34 45.5,23 49.5,11 51.5,2.5 51.6,0.2 51.48,-0.1",
  },
  {
    flightNumber: "AA2415",
    airline: "American Airlines",
    aircraftType: "Airbus A321",
    from: "SFO",
    to: "DFW",
    divertedTo: "PHX",
    departureTime: "10:45",
    durationMin: 215,
    delayMin: 0,
    waypoints:
      "37.75,-122.3 37.6,-120.5 36.6,-115.5 35.7,-111.4 35,-110.6 33.9,-111.1 33.44,-111.6",
  },
  {
    flightNumber: "AF6",
    airline: "Air France",
    aircraftType: "Boeing 777-300ER",
    from: "CDG",
    to: "JFK",
    departureTime: "13:30",
    durationMin: 505,
    delayMin: 0,
    waypoints: "",
    scenario: "cancelled",
  },
  {
    flightNumber: "DY600",
    airline: "Norwegian",
    aircraftType: "Boeing 737-800",
    from: "OSL",
    to: "BGO",
    departureTime: "07:10",
    durationMin: 55,
    delayMin: 0,
    waypoints: "",
    scenario: "no_path",
  },
  {
    flightNumber: "NH61",
    airline: "All Nippon Airways",
    aircraftType: "Boeing 787-9",
    from: "HND",
    to: "CTS",
    departureTime: "11:00",
    durationMin: 95,
    delayMin: 0,
    waypoints: "",
    scenario: "path_failure",
  },
  {
    flightNumber: "BA117",
    airline: "British Airways",
    aircraftType: "Boeing 777-200",
    from: "LHR",
    to: "JFK",
    departureTime: "08:20",
    durationMin: 475,
    delayMin: 0,
    waypoints: "",
    scenario: "lookup_timeout",
  },
  {
    flightNumber: "NZ101",
    airline: "Air New Zealand",
    aircraftType: "Airbus A321neo",
    from: "AKL",
    to: "SYD",
    departureTime: "07:00",
    durationMin: 220,
    delayMin: 0,
    waypoints: "-37.08,174.5 -36.9,172 -35.4,162 -34.3,152.6 -34.15,151.25",
    scenario: "even_dates_only",
  },
];

/** `OW1430` leaves Keflavík, which keeps UTC all year, at 14:30. So one flight is always due. */
function createTimedLeg(flightNumber: string): CannedLeg[] {
  const digits = /^OW(\d+)$/.exec(flightNumber)?.[1].padStart(4, "0") ?? "";
  if (!/^([01]\d|2[0-3])[0-5]\d$/.test(digits)) return [];
  return [
    {
      flightNumber,
      airline: "Overwing Test Airways",
      aircraftType: "Boeing 737 MAX 8",
      from: "KEF",
      to: "JFK",
      departureTime: `${digits.slice(0, 2)}:${digits.slice(2)}`,
      durationMin: 360,
      delayMin: 0,
      waypoints: "63.9,-23.2 63.4,-30 61.8,-40 59,-50 54.5,-59 48.5,-66.5 42,-70.8 40.5,-73.2",
      receptionGap: [0.3, 0.45],
    },
  ];
}

export function findCannedLegs(flightNumber: string): CannedLeg[] {
  return [
    ...CANNED_LEGS.filter((leg) => leg.flightNumber === flightNumber),
    ...createTimedLeg(flightNumber),
  ];
}

/** Every leg has its own aircraft, whose address leads back to the leg. */
export function getAircraftHex(leg: CannedLeg): string {
  const index = CANNED_LEGS.indexOf(leg);
  return index >= 0
    ? `aa${String(index).padStart(4, "0")}`
    : `bb${leg.departureTime.replace(":", "")}`;
}

export function findCannedLegByHex(aircraftHex: string): CannedLeg | undefined {
  const number = Number(aircraftHex.slice(2));
  return aircraftHex.startsWith("aa") ? CANNED_LEGS[number] : createTimedLeg(`OW${number}`).at(0);
}
