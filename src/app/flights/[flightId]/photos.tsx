import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { WithFlight } from "@/components/flights/with-flight";
import { PhotoViewer } from "@/components/photos/photo-viewer";

export default function PhotoViewerRoute(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId?: string }>();
  return (
    <WithFlight>{(flight) => <PhotoViewer flight={flight} initialPhotoId={photoId} />}</WithFlight>
  );
}
