import type { RecordingServices } from "@/services/recording-services";
import type { BaseServices } from "@/services/services";

export function createFakeRecordingServices(_base: BaseServices): RecordingServices {
  return {};
}
