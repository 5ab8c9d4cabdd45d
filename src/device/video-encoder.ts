import { AppError } from "@/core/app-error";
import type { FileStore } from "@/services/file-store";
import type { VideoEncoder } from "@/services/video-encoder";
import { getNativeVideoEncoder, UNSUPPORTED_FORMAT_ERROR_CODE } from "@modules/video-encoder";

function rethrowOpenError(error: Error & { code?: string }): never {
  if (error.code !== UNSUPPORTED_FORMAT_ERROR_CODE) throw error;
  throw new AppError("encoder_unsupported", error.message, { cause: error });
}

export function createVideoEncoder(fileStore: FileStore): VideoEncoder {
  return {
    async open({ path, ...format }) {
      const encoder = getNativeVideoEncoder();
      fileStore.createDirectory(path.slice(0, path.lastIndexOf("/")));
      await encoder.open({ uri: fileStore.getUri(path), ...format }).catch(rethrowOpenError);
      return {
        appendFrame: (rgba) => encoder.appendFrame(rgba),
        finish: () => encoder.finish(),
        cancel: () => encoder.cancel(),
      };
    },
  };
}
