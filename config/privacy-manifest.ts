import type { ExpoConfig } from "expo/config";

/** Apple's reason codes, by the category of API that the app or its libraries call. */
const API_REASONS = {
  UserDefaults: ["CA92.1", "1C8F.1"],
  FileTimestamp: ["C617.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1"],
};

/** The install id and push token, and the flights that the user looks up or follows. */
const COLLECTED_DATA_TYPES = ["DeviceID", "SearchHistory"];

export const PRIVACY_MANIFEST: NonNullable<ExpoConfig["ios"]>["privacyManifests"] = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: false,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
};
