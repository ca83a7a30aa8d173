import { disk, File, resetDisk } from "@test/nativeMocks/fileSystem";

import { fileStorage } from "./files";

jest.mock("expo-file-system", () => jest.requireActual("@test/nativeMocks/fileSystem"));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const { readText, writeText, importFile, downloadFile, getUri, listFileNames } = fileStorage;
const { deleteFile, deleteDirectory, createMultipartPart } = fileStorage;
const IMAGE_URL = "https://api.example.com/media/1";

beforeEach(resetDisk);

async function interruptReplacement(path: string, text: string) {
  disk.beforeRename.mockImplementation((destinationPath) => {
    if (destinationPath === `/documents/${path}`) throw new Error("Process killed");
  });
  await expect(writeText(path, text)).rejects.toThrow("Process killed");
  disk.beforeRename.mockReset();
}

test("writing creates the parent directories", async () => {
  await writeText("user/cache/stores.json", "[]");

  expect(await readText("user/cache/stores.json")).toBe("[]");
});

test("replacing a file leaves only the new content on disk", async () => {
  await writeText("user/stores.json", "old");
  await writeText("user/stores.json", "new");

  expect([...disk.files]).toEqual([["/documents/user/stores.json", "new"]]);
});

test("an absent file has no text and no URI", async () => {
  expect([await readText("absent.json"), await getUri("absent.json")]).toEqual([null, null]);
});

test("a replacement interrupted between its delete and its rename is finished on read", async () => {
  await writeText("user/stores.json", "old");
  await interruptReplacement("user/stores.json", "new");

  expect(await readText("user/stores.json")).toBe("new");
});

test("an interrupted replacement is listed under its final name", async () => {
  await interruptReplacement("user/stores.json", "new");

  expect(await listFileNames("user")).toEqual(["stores.json"]);
});

test("deleting a file also deletes its interrupted replacement", async () => {
  await interruptReplacement("user/stores.json", "new");
  await deleteFile("user/stores.json");

  expect(disk.files.size).toBe(0);
});

test("a read during a replacement waits for the new content", async () => {
  await writeText("stores.json", "old");
  const reads: Promise<string | null>[] = [];
  disk.beforeRename.mockImplementation(() => void reads.push(readText("stores.json")));

  await writeText("stores.json", "new");

  expect(await Promise.all(reads)).toEqual(["new", "new"]);
});

test("importing moves a photo out of the cache before it resolves", async () => {
  disk.files.set("/cache/capture.jpg", "pixels");

  await importFile("file:///cache/capture.jpg", "photos/1.jpg");

  expect([...disk.files]).toEqual([["/documents/photos/1.jpg", "pixels"]]);
});

test("a URI is resolved against the document directory", async () => {
  await writeText("photos/1.jpg", "pixels");

  expect(await getUri("photos/1.jpg")).toBe("file:///documents/photos/1.jpg");
});

test("a download sends its headers and stores the body", async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file, { headers }) =>
    file.write(`pixels for ${headers.Authorization}`),
  );

  await downloadFile(IMAGE_URL, "images/1.jpg", { Authorization: "Bearer a" });

  expect(await readText("images/1.jpg")).toBe("pixels for Bearer a");
});

test("a download that fails midway keeps the previous file and no partial one", async () => {
  await writeText("images/1.jpg", "old");
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    file.write("partial");
    throw new Error("Connection reset");
  });

  await expect(downloadFile(IMAGE_URL, "images/1.jpg", {})).rejects.toThrow("Connection reset");

  expect([...disk.files]).toEqual([["/documents/images/1.jpg", "old"]]);
});

test("listing omits subdirectories", async () => {
  await writeText("user/stores.json", "[]");
  await writeText("user/images/1.jpg", "pixels");

  expect(await listFileNames("user")).toEqual(["stores.json"]);
});

test("an absent directory lists no files", async () => {
  expect(await listFileNames("absent")).toEqual([]);
});

test("deleting a directory deletes its nested files", async () => {
  await writeText("user/images/1.jpg", "pixels");
  await deleteDirectory("user");

  expect(disk.files.size).toBe(0);
});

test("deleting something absent succeeds", async () => {
  await expect(deleteFile("absent.json")).resolves.toBeUndefined();
  await expect(deleteDirectory("absent")).resolves.toBeUndefined();
});

test("a multipart part has the content type that Android requires", async () => {
  const file = { uri: "file:///documents/1.jpg", name: "1.jpg", mimeType: "image/jpeg" };

  expect(await createMultipartPart(file)).toEqual({
    uri: "file:///documents/1.jpg",
    name: "1.jpg",
    type: "image/jpeg",
  });
});
