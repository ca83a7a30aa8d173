import { setExpoConfig } from "@test/nativeMocks/expoConfig";

import { getApiBaseUrl } from "./buildSettings";

jest.mock("expo-constants", () => ({}));

test("a development build uses port 8000 on the Metro host", () => {
  setExpoConfig({ hostUri: "192.168.1.20:8081" });

  expect(getApiBaseUrl()).toBe("http://192.168.1.20:8000");
});

test("a configured address takes precedence over the Metro host", () => {
  setExpoConfig({ hostUri: "192.168.1.20:8081", extra: { apiBaseUrl: "https://api.example.com" } });

  expect(getApiBaseUrl()).toBe("https://api.example.com");
});

test("a build with neither an address nor a Metro host names the missing variable", () => {
  setExpoConfig({ extra: {} });

  expect(getApiBaseUrl).toThrow("API_BASE_URL was not set");
});
