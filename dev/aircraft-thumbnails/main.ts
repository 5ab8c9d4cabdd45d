// Usage: npm run generate:aircraft-thumbnails
// Renders the aircraft picker's pictures ahead of time, because building 14 meshes on a phone
// would stall the composer's preview.
import { writeFile } from "node:fs/promises";

import { AIRCRAFT_MODEL_IDS } from "@/core/aircraft/aircraft-model";

import { openToolPage } from "../tools/tool-page";

async function generateThumbnails(): Promise<void> {
  const { page, close } = await openToolPage("dev/aircraft-thumbnails/page.ts");
  try {
    for (const modelId of AIRCRAFT_MODEL_IDS) {
      const base64 = await page.evaluate((id) => encodeAircraftThumbnail(id), modelId);
      await writeFile(`assets/aircraft/${modelId}.png`, base64, "base64");
    }
  } finally {
    await close();
  }
}

void generateThumbnails();
