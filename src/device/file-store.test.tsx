// Runs on the in-memory native module that expo-file-system ships for Jest.
import { File, Paths } from "expo-file-system";

import { fileStore } from "./file-store";

const BYTES = Uint8Array.of(1, 2, 3, 4);

async function readNumbers(path: string) {
  return [...(await fileStore.readBytes(path))];
}

afterEach(() => fileStore.remove("root"));

test("creates the parent directories of a written file", async () => {
  fileStore.writeBytes("root/a/b.bin", BYTES);
  expect(await readNumbers("root/a/b.bin")).toEqual([...BYTES]);
});

test("a writer replaces a longer file", async () => {
  fileStore.writeBytes("root/a.bin", BYTES);
  const writer = fileStore.openWriter("root/a.bin");
  writer.write(Uint8Array.of(8));
  writer.write(Uint8Array.of(9));
  writer.close();
  expect(await readNumbers("root/a.bin")).toEqual([8, 9]);
});

test("a read past the end returns the remaining bytes", () => {
  fileStore.writeBytes("root/a.bin", BYTES);
  const reader = fileStore.openReader("root/a.bin");
  expect([...reader.read(2, 100)]).toEqual([3, 4]);
  reader.close();
});

test.each(["move", "copy"] as const)("%s replaces the destination", async (method) => {
  fileStore.writeBytes("root/a.bin", BYTES);
  fileStore.writeBytes("root/b/a.bin", Uint8Array.of(9));
  await fileStore[method]("root/a.bin", "root/b/a.bin");
  expect(await readNumbers("root/b/a.bin")).toEqual([...BYTES]);
});

test("importing moves the file out of the cache", async () => {
  const source = new File(Paths.cache, "picked.bin");
  source.write(BYTES);
  await fileStore.importFile(source.uri, "root/new/a.bin");
  expect([source.exists, fileStore.exists("root/new/a.bin")]).toEqual([false, true]);
});

test("lists files by their decoded names, without directories", () => {
  fileStore.writeBytes("root/flights 100%.csv", BYTES);
  fileStore.createDirectory("root/nested");
  expect(fileStore.listFiles("root")).toEqual(["root/flights 100%.csv"]);
});

test("lists nothing in a missing directory", () => {
  expect(fileStore.listFiles("root")).toEqual([]);
});

test.each(["root/a", "root/a/b.bin"])("removes path=%s", (path) => {
  fileStore.writeBytes("root/a/b.bin", BYTES);
  fileStore.remove(path);
  expect(fileStore.exists("root/a/b.bin")).toBe(false);
});

test("removing a missing path does nothing", () => {
  expect(() => fileStore.remove("root/missing")).not.toThrow();
});
