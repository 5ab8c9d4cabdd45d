import { parseArgs } from "node:util";

import { z } from "zod";

import { FILM_LENGTHS_SEC } from "@/core/films/timeline/film-input";

const optionsSchema = z
  .object({
    route: z.string(),
    departure: z.string().default(new Date().toISOString().slice(0, 10)),
    length: z.coerce.number().pipe(z.literal(FILM_LENGTHS_SEC)).default(15),
    output: z.string(),
    still: z
      .string()
      .transform((text) => text.split(",").map(Number))
      .pipe(z.array(z.number().min(0)))
      .optional(),
    scale: z.coerce.number().min(0.1).max(1).default(1),
    track: z.string().optional(),
    photos: z.string().optional(),
    number: z.string().optional(),
    aircraft: z.string().optional(),
    units: z.enum(["km", "mi"]).default("km"),
  })
  .refine(({ still = [], length }) => still.every((timeSec) => timeSec <= length), {
    path: ["still"],
    error: "Every second must lie within --length",
  });

export type CommandOptions = z.infer<typeof optionsSchema>;

export function parseCommandOptions(args: string[]): CommandOptions {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: "string" as const }]),
  );
  const result = optionsSchema.safeParse(parseArgs({ args, options }).values);
  if (!result.success)
    throw new Error(`${z.prettifyError(result.error)}\nThe options are listed in docs/films.md.`);
  return result.data;
}
