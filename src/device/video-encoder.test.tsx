import { createMemoryFileStore } from "@dev/fakes/file-store";

import { createVideoEncoder } from "./video-encoder";

const mockEncoder = {
  open: jest.fn(async () => {}),
  appendFrame: jest.fn(async () => {}),
  finish: jest.fn(async () => {}),
  cancel: jest.fn(async () => {}),
};

jest.mock("expo", () => ({
  requireNativeModule: (name: string) => (name === "VideoEncoder" ? mockEncoder : null),
}));

const FORMAT = { width: 1080, height: 1920, frameRate: 30, bitRate: 10_000_000 };
const fileStore = { ...createMemoryFileStore(), createDirectory: jest.fn() };

function openSession() {
  return createVideoEncoder(fileStore).open({ path: "temporary/a.mp4", ...FORMAT });
}

test("opens the file by its URI, in a directory that exists", async () => {
  await openSession();
  expect(fileStore.createDirectory).toHaveBeenCalledWith("temporary");
  expect(mockEncoder.open).toHaveBeenCalledWith({
    uri: "file:///documents/temporary/a.mp4",
    ...FORMAT,
  });
});

test("hands a frame to the native module without a copy", async () => {
  const frame = new Uint8Array(4);
  await (await openSession()).appendFrame(frame);
  expect(mockEncoder.appendFrame.mock.calls[0][0]).toBe(frame);
});

test("reports a device without a suitable encoder by its code", async () => {
  const error = Object.assign(new Error("No encoder"), { code: "ERR_UNSUPPORTED_FORMAT" });
  mockEncoder.open.mockRejectedValueOnce(error);
  await expect(openSession()).rejects.toMatchObject({ code: "encoder_unsupported" });
});

test("passes on any other failure", async () => {
  const error = new Error("Codec is busy");
  mockEncoder.open.mockRejectedValueOnce(error);
  await expect(openSession()).rejects.toBe(error);
});
