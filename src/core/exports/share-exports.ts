import type { Flight } from "@/core/flights/flight";
import { listFlights } from "@/core/flights/read-flights";
import { TEMPORARY_DIRECTORY } from "@/core/storage/app-files";
import { toDeviceLocalTime } from "@/core/time/local-time";
import type { Services } from "@/services/services";

import { formatFlightsCsv } from "./flights-csv";
import { formatRouteGpx, getRouteName } from "./route-gpx";

type ExportServices = Pick<Services, "database" | "clock" | "fileStore" | "shareSheet">;

const CSV_TYPE = {
  extension: "csv",
  mimeType: "text/csv",
  uti: "public.comma-separated-values-text",
};
const GPX_TYPE = { extension: "gpx", mimeType: "application/gpx+xml", uti: "com.topografix.gpx" };
const MAX_FILE_NAME_LENGTH = 80;

/** The file stays until the next launch, because the receiving app can read it after the sheet closes. */
function shareText(
  { fileStore, shareSheet }: ExportServices,
  name: string,
  text: string,
  { extension, ...type }: typeof CSV_TYPE,
): Promise<void> {
  const fileName = name.replace(/[^A-Za-z\d]+/g, "-").slice(0, MAX_FILE_NAME_LENGTH);
  const path = `${TEMPORARY_DIRECTORY}/${fileName}.${extension}`;
  fileStore.writeBytes(path, new TextEncoder().encode(text));
  return shareSheet.shareFile(fileStore.getUri(path), type);
}

export function shareFlightsCsv(services: ExportServices): Promise<void> {
  const csv = formatFlightsCsv(listFlights(services.database).reverse());
  const { date } = toDeviceLocalTime(services.clock.now());
  return shareText(services, `Overwing flights ${date}`, csv, CSV_TYPE);
}

export function shareRouteGpx(services: ExportServices, flight: Flight): Promise<void> {
  const gpx = formatRouteGpx(services.database, flight);
  return shareText(services, getRouteName(flight), gpx, GPX_TYPE);
}

/** Takes over the captured JPEG at `uri`. `year` is null for all time. */
export async function shareStatisticsPicture(
  { fileStore, shareSheet }: ExportServices,
  uri: string,
  year: string | null,
): Promise<void> {
  const path = `${TEMPORARY_DIRECTORY}/Overwing-${year ?? "all-time"}.jpg`;
  await fileStore.importFile(uri, path);
  await shareSheet.shareFile(fileStore.getUri(path), {
    mimeType: "image/jpeg",
    uti: "public.jpeg",
  });
}
