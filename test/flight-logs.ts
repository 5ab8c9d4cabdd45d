import { parseFlightLog } from "@/core/imports/parse-flight-log";
import { runStepsSync } from "@/core/steps";
import { formatFlightyLog } from "@dev/sample-log";

const FLIGHTRADAR_HEADER =
  'Date,"Flight number",From,To,"Dep time","Arr time",Duration,Airline,Aircraft,Registration,"Seat number","Seat type","Flight class","Flight reason",Note,Dep_id,Arr_id,Airline_id,Aircraft_id';
const OPENFLIGHTS_HEADER =
  "Date,From,To,Flight_Number,Airline,Distance,Duration,Seat,Seat_Type,Class,Reason,Plane,Registration,Trip,Note,From_OID,To_OID,Airline_OID,Plane_OID";

/** By default London to Amsterdam on 6 February 2024. */
export function buildFlightradarLog(...rows: Record<string, string>[]) {
  const lines = rows.map((row) => {
    const {
      date = "2024-02-06",
      number = "KL1002",
      from = "London / Heathrow (LHR/EGLL)",
      to = "Amsterdam / Schiphol (AMS/EHAM)",
      departs = "08:40:00",
      arrives = "11:00:00",
      duration = "01:20:00",
      airline = "KLM (KL/KLM)",
      aircraft = "Boeing 737-800 (B738)",
    } = row;
    return `${date},${number},"${from}","${to}",${departs},${arrives},${duration},"${airline}","${aircraft}",,,0,0,0,,0,0,0,0`;
  });
  return ["", FLIGHTRADAR_HEADER, ...lines, ""].join("\n");
}

/** By default Helsinki to Stockholm on 1 August 1999. `note` is written unescaped, as OpenFlights does. */
export function buildOpenFlightsLog(...rows: Record<string, string>[]) {
  const lines = rows.map((row) => {
    const { date = "1999-08-01", from = "HEL", to = "ARN", duration = "", note = "" } = row;
    return `${date},${from},${to},AY0631,Finnair,248,${duration},12A,W,Y,L,Douglas DC-9,,,"${note}",1,2,3,4`;
  });
  return `\uFEFF${[OPENFLIGHTS_HEADER, ...lines, ""].join("\r\n")}`;
}

/** By default BA117 from London to New York on 19 March 2024. */
export function buildFlightyLog(...rows: Record<string, string>[]) {
  const defaults = {
    Date: "2024-03-19",
    Airline: "BAW",
    Flight: "117",
    From: "LHR",
    To: "JFK",
    Canceled: "false",
    "Gate Departure (Scheduled)": "2024-03-19T08:20",
    "Gate Arrival (Scheduled)": "2024-03-19T12:05",
    "Aircraft Type Name": "Boeing 777-200 ER",
    PNR: "ZX9Q7K",
  };
  return formatFlightyLog(rows.map((row) => ({ ...defaults, ...row })));
}

export function parseLogText(text: string) {
  return runStepsSync(parseFlightLog(text));
}

/** What the document picker would return for a file with this content. */
export function toDataUri(content: string | Uint8Array) {
  return `data:application/octet-stream;base64,${Buffer.from(content).toString("base64")}`;
}
