import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import { AppError } from "@/core/app-error";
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
      }).catch((cause: unknown) => {
        // One photo that cannot be read or downloaded rejects the whole selection.
        throw new AppError("photo_unreadable", `The picker failed: ${cause}`, { cause });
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
