import { type AirportRow, type AirportTable, toAirport } from "@/core/airports/airport-table";
import { foldText } from "@/core/airports/fold-text";

import { applyOverrides, getReassignments } from "./airports/apply-overrides";
import { mergeAirports, type MergedAirport } from "./airports/merge";
import { readCodeRecords, readOpenTravelData, readOurAirports } from "./airports/sources";
import { parseSourcePaths, writeJson } from "./lib/command";

function toRow(airport: MergedAirport): AirportRow {
  const { id, iata, icao, name, city, country, lat, lon, tz, status } = airport;
  return [id, iata, icao, name, city, country, lat, lon, tz, status];
}

function createSearchText(airport: MergedAirport): string {
  const { iata, icao, city, name, keywords } = airport;
  const phrases = [iata ?? "", icao ?? "", city, ...keywords, name].map(foldText).filter(Boolean);
  const spellings = phrases.flatMap((phrase) => [
    phrase,
    phrase.replace(/\bsaint\b/, "st"),
    phrase.replace(/\bst\b/, "saint"),
  ]);
  return `| ${[...new Set(spellings)].join(" | ")} |`;
}

/** A shared code goes to an open airport before a closed one, then to the larger airport. */
function indexCodes(airports: MergedAirport[]): AirportTable["rowIndexByCode"] {
  const rowIndexByCode: AirportTable["rowIndexByCode"] = {};
  const codeSelectors: ((airport: MergedAirport) => (string | null)[])[] = [
    ({ status, iata, icao }) => (status === "closed" ? [] : [iata, icao]),
    ({ iata, icao }) => [iata, icao],
    ({ formerCodes }) => formerCodes,
  ];
  for (const selectCodes of codeSelectors) {
    airports.forEach((airport, rowIndex) => {
      for (const code of selectCodes(airport)) if (code) rowIndexByCode[code] ??= rowIndex;
    });
  }
  return rowIndexByCode;
}

async function generateAirports(): Promise<void> {
  const { packages } = parseSourcePaths(["packages"]);
  const airports = applyOverrides(
    mergeAirports(
      await readOurAirports(packages),
      readOpenTravelData(packages),
      await readCodeRecords(packages),
    ),
  );
  const table: AirportTable = {
    rows: airports.map(toRow),
    searchTexts: airports.map(createSearchText),
    rowIndexByCode: indexCodes(airports),
    reassignments: getReassignments(airports),
  };
  writeJson("assets/geodata/airports.json", table);

  const openAirports = airports.filter((airport) => airport.status !== "closed");
  writeJson("server/data/airports.json", openAirports.map(toRow).map(toAirport));
}

void generateAirports();
