import { BufferTarget, Mp4OutputFormat, Output, VideoSample, VideoSampleSource } from "mediabunny";

import type { FileStore } from "@/services/file-store";
import type { VideoEncoder } from "@/services/video-encoder";

/** Encodes real H.264 with the browser's WebCodecs, and writes the MP4 to `fileStore` at the end. */
export function createWebCodecsVideoEncoder(
  fileStore: Pick<FileStore, "writeBytes" | "remove">,
): VideoEncoder {
  return {
    async open({ path, width, height, frameRate, bitRate }) {
      const target = new BufferTarget();
      const output = new Output({
        target,
        format: new Mp4OutputFormat({ fastStart: "in-memory" }),
      });
      const source = new VideoSampleSource({ codec: "avc", bitrate: bitRate });
      output.addVideoTrack(source, { frameRate });
      await output.start();
      let frameIndex = 0;

      return {
        async appendFrame(rgba) {
          const sample = new VideoSample(rgba, {
            format: "RGBX",
            codedWidth: width,
            codedHeight: height,
            timestamp: frameIndex++ / frameRate,
            duration: 1 / frameRate,
          });
          await source.add(sample).finally(() => sample.close());
        },
        async finish() {
          await output.finalize();
          if (!target.buffer) throw new Error(`The encoder produced no data for path=${path}`);
          fileStore.writeBytes(path, new Uint8Array(target.buffer));
        },
        async cancel() {
          if (output.state === "started") await output.cancel();
          fileStore.remove(path);
        },
      };
    },
  };
}
