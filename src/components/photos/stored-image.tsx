import IconPhotoOff from "@tabler/icons-react-native/IconPhotoOff";
import { Image, type ImageProps } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { useServices } from "@/hooks/use-services";

interface StoredImageProps extends Pick<ImageProps, "contentFit"> {
  /** In the file store. */
  path: string | null;
  /** Shown for a file that is missing or damaged. Defaults to an icon. */
  fallback?: ReactNode;
}

/** Fills its parent. */
export function StoredImage({ path, contentFit, fallback }: StoredImageProps): ReactNode {
  const { fileStore } = useServices();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  if (path === null || path === failedPath || !fileStore.exists(path)) {
    return (
      <View className="flex-1 items-center justify-center">
        {fallback ?? <Icon icon={IconPhotoOff} size={24} color="muted" />}
      </View>
    );
  }
  return (
    <Image
      source={fileStore.getUri(path)}
      contentFit={contentFit}
      // A disk cache would keep a copy after the file has been deleted.
      cachePolicy="memory"
      onError={() => setFailedPath(path)}
      style={{ flex: 1 }}
    />
  );
}
