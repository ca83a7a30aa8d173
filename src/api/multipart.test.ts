import ReactNativeFormData from "react-native/Libraries/Network/FormData";

import { API_BASE_URL } from "@test/testServer";

import { MULTIPART_OPTIONS } from "./multipart";

// axios reads the global `FormData` when it loads.
globalThis.FormData = ReactNativeFormData;
const { createApi } = jest.requireActual<typeof import("./client")>("./client");

const FILE_PART = { uri: "file:///documents/photo.jpg", name: "photo.jpg", type: "image/jpeg" };

/** Returns the request as the phone's HTTP adapter receives it. */
async function captureUpload(body: object) {
  const api = createApi(API_BASE_URL, async (config) => ({ config, status: 201, data: {} }));
  const { config } = await api.uploadMedia({ body, ...MULTIPART_OPTIONS });
  return config;
}

test("a React Native file part reaches the adapter as a file", async () => {
  const { data } = await captureUpload({ id: "photo-id", file: FILE_PART });

  expect(data.getParts()).toMatchObject([
    { fieldName: "id", string: "photo-id" },
    { fieldName: "file", ...FILE_PART },
  ]);
});

test("the content type is multipart", async () => {
  const { headers } = await captureUpload({ id: "photo-id", file: FILE_PART });

  expect(headers.get("Content-Type")).toBe("multipart/form-data");
});

test("null and undefined fields are omitted", async () => {
  const { data } = await captureUpload({ id: undefined, columnMapping: null, file: FILE_PART });

  expect(data.getParts()).toMatchObject([{ fieldName: "file" }]);
});
