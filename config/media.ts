import type { ExpoConfig } from "expo/config";

const PHOTOS_PURPOSE = "Overwing adds the photos you choose to your flights and films.";
/** Never shown. expo-image-picker links the camera API, for which App Store Connect requires a text. */
const CAMERA_PURPOSE = "Overwing does not use your camera.";

/** Adds picking photos and saving films, and no access to the camera or the microphone. */
export function withMedia(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      [
        "expo-image-picker",
        {
          photosPermission: PHOTOS_PURPOSE,
          cameraPermission: CAMERA_PURPOSE,
          microphonePermission: false,
        },
      ],
      [
        "expo-media-library",
        {
          photosPermission: PHOTOS_PURPOSE,
          savePhotosPermission: "Overwing saves your films to your photo library.",
          granularPermissions: [],
        },
      ],
    ],
  };
}
