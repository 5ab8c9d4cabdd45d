import type { RecordingServices } from "@/services/recording-services";
import type { BaseServices } from "@/services/services";

export function createRecordingServices(_base: BaseServices): RecordingServices {
  return {};
}
