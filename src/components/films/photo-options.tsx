import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import type { ReactNode } from "react";

import { AddPhotosCard } from "@/components/photos/add-photos-card";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Row } from "@/components/ui/row";
import { Switch } from "@/components/ui/switch";
import type { FilmFlight, FilmOptions } from "@/core/films/timeline/film-input";
import { getFittingPhotoCount } from "@/core/films/timeline/photo-slots";
import { useAddPhotos } from "@/hooks/use-photos";

interface PhotoOptionsProps {
  flights: readonly FilmFlight[];
  options: FilmOptions;
  /** Photos whose files are missing or damaged. */
  skippedPhotoIds: readonly string[];
  onChange: (includesPhotos: boolean) => void;
}

export function PhotoOptions(props: PhotoOptionsProps): ReactNode {
  const { t } = useLingui();
  const { flights, options, skippedPhotoIds, onChange } = props;
  const { lengthSec, includesPhotos } = options;
  const addition = useAddPhotos(flights[0].id);
  if (flights.every((flight) => flight.photos.length === 0)) {
    return flights.length === 1 && <AddPhotosCard addition={addition} />;
  }

  const readableFlights = flights.map((flight) => ({
    ...flight,
    photos: flight.photos.filter(({ id }) => !skippedPhotoIds.includes(id)),
  }));
  const photoCount = readableFlights.flatMap((flight) => flight.photos).length;
  const fittingCount = getFittingPhotoCount(readableFlights, lengthSec);
  const fitText =
    fittingCount < photoCount
      ? t`${fittingCount} of ${photoCount} fit in ${lengthSec} s`
      : plural(photoCount, { 0: "None to show", one: "Your photo fits", other: "All # fit" });

  return (
    <>
      <Card>
        <Row
          icon={IconPhoto}
          label={t`Photos`}
          detail={includesPhotos ? fitText : t`Left out of this film`}
          trailing={<Switch label={t`Photos`} value={includesPhotos} onChange={onChange} />}
        />
      </Card>
      {skippedPhotoIds.length > 0 && (
        <Notice
          message={plural(skippedPhotoIds.length, {
            one: "# photo is missing or damaged, so the film skips it.",
            other: "# photos are missing or damaged, so the film skips them.",
          })}
        />
      )}
    </>
  );
}
