import { Image } from "expo-image";

import { imageService } from "./images";

jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const { ImageManipulator } = jest.requireMock("expo-image-manipulator");
const { resizeImage, clearCache } = imageService;
const PHOTO = { uri: "file:///cache/photo.jpg", width: 4000, height: 3000 };

/** Like the library, the context enlarges on request and distorts when given both sides. */
function mockDecodedImage(decodedWidth: number, decodedHeight: number) {
  const ratio = decodedWidth / decodedHeight;
  const native = { unreleasedCount: 1, save: jest.fn() };
  const release = () => native.unreleasedCount--;
  let currentSize = { width: decodedWidth, height: decodedHeight };
  const context = {
    release,
    resize({ width = 0, height = 0 }) {
      currentSize = { width: width || height * ratio, height: height || width / ratio };
      return context;
    },
    async renderAsync() {
      const size = currentSize;
      native.unreleasedCount++;
      async function saveAsync(options: object) {
        await native.save(options);
        return { ...size, uri: "file:///cache/resized" };
      }
      return { ...size, release, saveAsync };
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return native;
}

test("a landscape photo is reduced to the limit and keeps its aspect ratio", async () => {
  mockDecodedImage(4000, 3000);

  expect(await resizeImage(PHOTO, 1600)).toEqual({
    uri: "file:///cache/resized",
    width: 1600,
    height: 1200,
  });
});

test("a 4000×3000 photo with EXIF orientation 6 becomes an upright 1200×1600", async () => {
  mockDecodedImage(3000, 4000);

  expect(await resizeImage(PHOTO, 1600)).toMatchObject({ width: 1200, height: 1600 });
});

test("a small image is not enlarged", async () => {
  mockDecodedImage(800, 600);

  expect(await resizeImage({ ...PHOTO, width: 800, height: 600 }, 1600)).toMatchObject({
    width: 800,
    height: 600,
  });
});

test.each([
  ["photo.jpg", "jpeg"],
  ["photo.heic", "jpeg"],
  ["cut-out.png", "png"],
])("%s is saved as compressed %s", async (fileName, format) => {
  const native = mockDecodedImage(4000, 3000);

  await resizeImage({ ...PHOTO, uri: `file:///cache/${fileName}` }, 1600);

  expect(native.save).toHaveBeenCalledWith({ format, compress: 0.7 });
});

test("native memory is released after a resize", async () => {
  const native = mockDecodedImage(4000, 3000);

  await resizeImage(PHOTO, 1600);

  expect(native.unreleasedCount).toBe(0);
});

test("native memory is released when saving fails", async () => {
  const native = mockDecodedImage(4000, 3000);
  native.save.mockRejectedValue(new Error("Disk full"));

  await expect(resizeImage(PHOTO, 1600)).rejects.toThrow("Disk full");

  expect(native.unreleasedCount).toBe(0);
});

test("clearing the cache covers memory and disk", async () => {
  await clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
