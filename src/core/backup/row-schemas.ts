import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { z } from "zod";

import { isCalendarDate } from "@/core/time/local-time";
import { isTimeZone } from "@/core/time/time-zone";
import { getArchivedColumns, type TableName, type TableRow } from "@/db/queries/archive";
import { SINGLETON_ID } from "@/db/schema/settings";

import { FILM_PATH_PATTERN, PHOTO_PATH_PATTERN } from "./archive-format";

type ColumnRules = { [Name in TableName]: { [Key in keyof TableRow<Name>]?: z.ZodType } };

// Ids become parts of route URLs and file names.
const id = z.string().regex(/^[\w-]{1,100}$/);
const instant = z.iso.datetime({ offset: true });
const amount = z.number().min(0);
const position = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };
const epochMs = z.number().min(0).max(Date.UTC(9999, 0));
const vertices = z
  .array(
    z.object({
      ...position,
      altM: z.number().nullable(),
      t: epochMs.nullable(),
      isBridged: z.boolean(),
    }),
  )
  .min(2);
const flightDate = z
  .string()
  .regex(/^\d{4}(-\d\d){0,2}$/)
  .refine((date) => isCalendarDate(`${date}-01-01`.slice(0, 10)));
const filmPath = z.string().regex(FILM_PATH_PATTERN);

/** What the app relies on beyond a column's type. Other columns are checked by their type alone. */
const COLUMN_RULES: ColumnRules = {
  settings: { id: z.literal(SINGLETON_ID) },
  attributions: { url: z.string().regex(/^https?:\/\//) },
  airports: { ...position, tz: z.string().refine(isTimeZone) },
  flights: {
    id,
    date: flightDate,
    schedDep: instant,
    schedArr: instant,
    actualDep: instant,
    actualArr: instant,
    createdAt: instant,
    routeOutline: vertices,
    distanceKm: amount,
    durationMin: z.int().min(0),
  },
  flightRoutes: { vertices },
  recordings: {
    id,
    startedAt: instant,
    endedAt: instant,
    pointCount: amount,
    lengthKm: amount,
    // A restored recording never runs. `findRecordedLanding` reads these and tolerates any JSON.
    lastFix: z.json(),
    filterState: z.json(),
    landingState: z.json(),
  },
  routePoints: { ...position, t: epochMs },
  photos: {
    ...position,
    id,
    localUri: z.string().regex(PHOTO_PATH_PATTERN),
    takenAt: z.iso.datetime({ offset: true, local: true }),
  },
  films: {
    id,
    localUri: filmPath,
    thumbnailUri: filmPath,
    state: z.literal("ready"),
    createdAt: instant,
  },
  filmFlights: {},
};

function getTypeSchema(column: SQLiteColumn): z.ZodType {
  if (column.enumValues) return z.enum(column.enumValues);
  if (column.dataType === "string") return z.string();
  if (column.dataType === "number") return z.number();
  if (column.dataType === "boolean") return z.boolean();
  throw new Error(
    `column=${column.name} of dataType=${column.dataType} needs a COLUMN_RULES entry`,
  );
}

/** An older archive may lack a column that was added since, if it is nullable or has a default. */
function getColumnSchema(column: SQLiteColumn, rule: z.ZodType | undefined): z.ZodType {
  const schema = rule ?? getTypeSchema(column);
  if (!column.notNull) return schema.nullable().default(null);
  return column.default === undefined ? schema : schema.default(column.default);
}

/** The schema of one data entry, derived from the table's definition. */
export function buildRowsSchema<Name extends TableName>(name: Name): z.ZodType<TableRow<Name>[]> {
  const rules: Record<string, z.ZodType | undefined> = COLUMN_RULES[name];
  const shape = getArchivedColumns(name).map(([key, column]) => [
    key,
    getColumnSchema(column, rules[key]),
  ]);
  const rowSchema: z.ZodType = z.object(Object.fromEntries(shape));
  return z.array(rowSchema as z.ZodType<TableRow<Name>>);
}
