import { useLingui } from "@lingui/react/macro";
import IconPhotoPlus from "@tabler/icons-react-native/IconPhotoPlus";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PressableArea } from "@/components/ui/pressable-area";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Flight } from "@/core/flights/flight";
import { useAddPhotos, usePhotos, type PhotoAddition } from "@/hooks/use-photos";
import { COLORS } from "@/lib/colors";

import { AddPhotosCard } from "./add-photos-card";
import { MediaStrip } from "./media-strip";
import { StoredImage } from "./stored-image";

function AddPhotosTile({ addition }: { addition: PhotoAddition }): ReactNode {
  const { t } = useLingui();
  return (
    <PressableArea aria-label={t`Add photos`} disabled={addition.isPending} onPress={addition.run}>
      <Card className="h-26 w-18 items-center justify-center gap-1">
        {addition.isPending ? (
          <ActivityIndicator color={COLORS.muted} />
        ) : (
          <Icon icon={IconPhotoPlus} size={24} color="primary" />
        )}
        <Text variant="caption">{t`Add`}</Text>
      </Card>
    </PressableArea>
  );
}

export function PhotosSection({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const photos = usePhotos(flight.id);
  const addition = useAddPhotos(flight.id);
  const photoCount = photos.length;

  function getPhotoLabel(position: number): string {
    return t`Photo ${position} of ${photoCount}`;
  }

  return (
    <Section title={t`Photos`}>
      {photoCount === 0 ? (
        <AddPhotosCard addition={addition} />
      ) : (
        <MediaStrip>
          <AddPhotosTile addition={addition} />
          {photos.map((photo, index) => (
            <PressableArea
              key={photo.id}
              aria-label={getPhotoLabel(index + 1)}
              onPress={() => router.navigate(`/flights/${flight.id}/photos?photoId=${photo.id}`)}
            >
              <Card className="size-26">
                <StoredImage path={photo.localUri} />
              </Card>
            </PressableArea>
          ))}
        </MediaStrip>
      )}
    </Section>
  );
}
