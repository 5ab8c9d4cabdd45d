import { countRows, selectPages, type TableRow } from "@/db/queries/archive";
import type { Services } from "@/services/services";

/** Photos or films. */
export interface MediaContents {
  ids: Set<string>;
  paths: string[];
  byteCount: number;
}

export interface ArchiveContents {
  flightCount: number;
  recordingCount: number;
  photos: MediaContents;
  films: MediaContents;
}

export interface MediaRow {
  id: string;
  localUri: string | null;
  thumbnailUri?: string | null;
}

const PAGE_SIZE = 1000;

function getMediaPaths({ localUri, thumbnailUri }: MediaRow): string[] {
  return [localUri, thumbnailUri ?? null].filter((path) => path !== null);
}

/** What an archive saved now would hold. A row whose file is missing is left out. */
export function getArchiveContents({
  database,
  fileStore,
}: Pick<Services, "database" | "fileStore">): ArchiveContents {
  function readRows<Name extends "photos" | "films">(name: Name): TableRow<Name>[] {
    return [...selectPages(database, name, PAGE_SIZE)].flat();
  }
  function getMediaContents(rows: MediaRow[]): MediaContents {
    const intactRows = rows.filter((row) =>
      getMediaPaths(row).every((path) => fileStore.exists(path)),
    );
    const paths = [...new Set(intactRows.flatMap(getMediaPaths))];
    return {
      ids: new Set(intactRows.map((row) => row.id)),
      paths,
      byteCount: paths.reduce((total, path) => total + fileStore.getSize(path), 0),
    };
  }
  return {
    flightCount: countRows(database, "flights"),
    recordingCount: countRows(database, "recordings"),
    photos: getMediaContents(readRows("photos")),
    films: getMediaContents(readRows("films").filter((film) => film.state === "ready")),
  };
}
