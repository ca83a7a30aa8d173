import { pickerService } from ".";

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const { getDocumentAsync } = jest.requireMock("expo-document-picker");
const { launchImageLibraryAsync } = jest.requireMock("expo-image-picker");
const { pickImage, pickSpreadsheet } = pickerService;

test("a picked image has its URI and size", async () => {
  const asset = { uri: "file:///1.png", width: 800, height: 600, type: "image" };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickImage()).toEqual({ uri: "file:///1.png", width: 800, height: 600 });
});

test("cancelling the image picker resolves to null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickImage()).toBeNull();
});

test("a picked spreadsheet has its name, type and size", async () => {
  const asset = { uri: "file:///1.csv", name: "stores.csv", mimeType: "text/csv", size: 2048 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickSpreadsheet()).toEqual({
    uri: "file:///1.csv",
    name: "stores.csv",
    mimeType: "text/csv",
    sizeBytes: 2048,
  });
});

test("a spreadsheet without metadata still gets a type to upload with", async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///1", name: "stores" }],
  });

  expect(await pickSpreadsheet()).toMatchObject({
    mimeType: "application/octet-stream",
    sizeBytes: null,
  });
});

test("cancelling the document picker resolves to null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickSpreadsheet()).toBeNull();
});
