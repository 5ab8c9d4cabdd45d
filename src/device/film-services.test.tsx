import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { getThumbnailAsync } from "expo-video-thumbnails";

import type { BaseServices } from "@/services/services";
import { createMemoryFileStore } from "@dev/fakes/file-store";

import { createFilmServices } from "./film-services";

const mockDeleteFile = jest.fn();

jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ exists: true, delete: () => mockDeleteFile(uri) })),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock("expo-video-thumbnails", () => ({
  getThumbnailAsync: jest.fn(async () => ({ uri: "file:///cache/frame.jpg" })),
}));

function setUpServices(imageSize = { width: 4032, height: 3024 }) {
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/scaled.jpg" }));
  const image = { ...imageSize, saveAsync, release: jest.fn() };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  const assets = [{ uri: "file:///cache/picked.heic", exif: null }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  const fileStore = { ...createMemoryFileStore(), importFile: jest.fn() };
  return { ...createFilmServices({ fileStore } as BaseServices), fileStore, context, image };
}

describe("the photo picker", () => {
  test("gives no photos when it is cancelled", async () => {
    const { photoPicker } = setUpServices();
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.pickPhotos(30)).toEqual([]);
  });

  test("reports a selection that the system cannot read", async () => {
    const { photoPicker } = setUpServices();
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error("Not downloaded"));
    await expect(photoPicker.pickPhotos(30)).rejects.toMatchObject({ code: "photo_unreadable" });
  });

  test("stores a HEIC photo as JPEG", async () => {
    const { photoPicker, fileStore, image } = setUpServices();
    const [photo] = await photoPicker.pickPhotos(30);
    await photo.saveCopy("temporary/a.jpg", 1600);
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
    expect(fileStore.importFile).toHaveBeenCalledWith(
      "file:///cache/scaled.jpg",
      "temporary/a.jpg",
    );
  });

  test.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [3024, 4032, [[{ height: 1600 }]]],
    [800, 600, []],
  ])("limits the longer edge of an upright %i x %i photo", async (width, height, expectedCalls) => {
    const { photoPicker, context } = setUpServices({ width, height });
    const [photo] = await photoPicker.pickPhotos(30);
    await photo.saveCopy("temporary/a.jpg", 1600);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test("releases the native context of a photo that does not decode", async () => {
    const { photoPicker, context } = setUpServices();
    context.renderAsync.mockRejectedValue(new Error("Corrupt"));
    const [photo] = await photoPicker.pickPhotos(30);
    await expect(photo.saveCopy("temporary/a.jpg", 1600)).rejects.toThrow("Corrupt");
    expect(context.release).toHaveBeenCalled();
  });

  test("deletes the full-size cache file", async () => {
    const [photo] = await setUpServices().photoPicker.pickPhotos(30);
    photo.release();
    expect(mockDeleteFile).toHaveBeenCalledWith("file:///cache/picked.heic");
  });
});

test("a thumbnail is taken at a whole millisecond, stored, and leaves no cache file", async () => {
  const { writeVideoThumbnail, fileStore } = setUpServices();
  await writeVideoThumbnail({ videoPath: "a.mp4", timeSec: 6.66666, thumbnailPath: "a.jpg" });
  expect(getThumbnailAsync).toHaveBeenCalledWith("file:///documents/a.mp4", { time: 6667 });
  expect(fileStore.importFile).toHaveBeenCalledWith("file:///cache/scaled.jpg", "a.jpg");
  expect(mockDeleteFile).toHaveBeenCalledWith("file:///cache/frame.jpg");
});

test("asks the photo library for add-only access", async () => {
  expect(await setUpServices().mediaLibrary.requestPermission()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test("saves a video without an album, which would need full access", async () => {
  await setUpServices().mediaLibrary.saveVideo("file:///documents/a.mp4");
  expect(Asset.create).toHaveBeenCalledWith("file:///documents/a.mp4");
});

test("releases the keep-awake tag that it took", () => {
  const { keepAwake } = setUpServices();
  keepAwake.activate();
  keepAwake.deactivate();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    jest.mocked(activateKeepAwakeAsync).mock.calls[0][0],
  );
});
