import { useLingui } from "@lingui/react/macro";
import IconPhotoOff from "@tabler/icons-react-native/IconPhotoOff";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router, Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { FlatList, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CityPair } from "@/components/flights/city-pair";
import { HeaderIconButton } from "@/components/navigation/header-button";
import { MissingScreen } from "@/components/navigation/missing-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import type { Flight } from "@/core/flights/flight";
import type { Photo } from "@/core/photos/photo";
import { usePhotos, useRemovePhoto } from "@/hooks/use-photos";
import { formatNumberAndDate } from "@/utils/flight-text";

import { StoredImage } from "./stored-image";

/** Only the scroll view of iOS zooms. */
const MAX_ZOOM_SCALE = 3;

interface PhotoPageProps {
  photo: Photo;
  width: number;
  height: number;
}

function PhotoPage({ photo, width, height }: PhotoPageProps): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      showsHorizontalScrollIndicator={false}
      style={{ width, height }}
      contentContainerStyle={{ width, height }}
    >
      <StoredImage
        path={photo.localUri}
        contentFit="contain"
        fallback={
          <EmptyState
            icon={IconPhotoOff}
            title={t`This photo can’t be opened`}
            message={t`Its file is missing or damaged, so films skip it. Remove it and add it again.`}
          />
        }
      />
    </ScrollView>
  );
}

interface PhotoViewerProps {
  flight: Flight;
  initialPhotoId?: string;
}

/** Pages through a flight's photos. */
export function PhotoViewer({ flight, initialPhotoId }: PhotoViewerProps): ReactNode {
  const { t } = useLingui();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const photos = usePhotos(flight.id);
  const photoCount = photos.length;
  const [scrolledIndex, setScrolledIndex] = useState(() =>
    photos.findIndex((photo) => photo.id === initialPhotoId),
  );
  const [pageHeight, setPageHeight] = useState(0);
  const removePhoto = useRemovePhoto(() => photoCount === 1 && router.back());
  if (photoCount === 0) {
    return <MissingScreen title={t`No photos`} message={t`This flight has no photos.`} />;
  }

  const index = Math.max(0, Math.min(scrolledIndex, photoCount - 1));
  const position = index + 1;
  return (
    <View className="flex-1">
      <Stack.Screen
        options={{
          title: t`${position} of ${photoCount}`,
          headerRight: () => (
            <HeaderIconButton
              icon={IconTrash}
              label={t`Remove photo`}
              onPress={() => removePhoto(photos[index].id)}
            />
          ),
        }}
      />
      <FlatList
        // Remounting puts the list on a whole page after a removal.
        key={photoCount}
        horizontal
        pagingEnabled
        data={photos}
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => <PhotoPage photo={item} width={width} height={pageHeight} />}
        getItemLayout={(_, page) => ({ index: page, length: width, offset: page * width })}
        initialScrollIndex={index}
        initialNumToRender={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onScroll={(event) =>
          setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }
        scrollEventThrottle={32}
      />
      <View className="items-center gap-1 px-4 pt-4" style={{ paddingBottom: bottom + 24 }}>
        <CityPair flight={flight} className="text-center" />
        <Text variant="mono" className="text-muted">
          {formatNumberAndDate(flight)}
        </Text>
      </View>
    </View>
  );
}
