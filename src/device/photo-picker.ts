import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { FileStore } from "@/services/file-store";
import type { PhotoPicker } from "@/services/photo-picker";

import { createScaledJpeg, deleteCacheFile } from "./image-files";

export function createPhotoPicker(fileStore: FileStore): PhotoPicker {
  return {
    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
        exif: true,
        // These two make the picker copy each file instead of decoding and encoding it.
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      });
      return (assets ?? []).map(({ uri, exif }) => ({
        exif: exif ?? {},
        saveCopy: async (path, maxEdgePx) =>
          fileStore.importFile(await createScaledJpeg(uri, maxEdgePx), path),
        release: () => deleteCacheFile(uri),
      }));
    },
  };
}
