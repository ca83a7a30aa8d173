import AsyncStorage from "@react-native-async-storage/async-storage";

import { keyValueStorage } from "./keyValueStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const { getItem, setItem, removeItems, getEntries } = keyValueStorage;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test("removing keys leaves the others", async () => {
  await setItem("a", "1");
  await setItem("b", "2");
  await removeItems(["a"]);

  expect([await getItem("a"), await getItem("b")]).toEqual([null, "2"]);
});

test("a prefix read returns only the keys that start with the prefix", async () => {
  await setItem("ana/queue/1", "first");
  await setItem("susana/queue/1", "second");

  expect(await getEntries("ana/")).toEqual([["ana/queue/1", "first"]]);
});

test("thousands of keys are all read, in bounded batches", async () => {
  await AsyncStorage.multiSet(Array.from({ length: 2100 }, (_, index) => [`queue/${index}`, "{}"]));

  const entries = await getEntries("queue/");

  const batchSizes = jest.mocked(AsyncStorage.multiGet).mock.calls.map(([keys]) => keys.length);
  expect(new Map(entries).size).toBe(2100);
  expect(batchSizes).toEqual([500, 500, 500, 500, 100]);
});

test("a key removed during a prefix read is omitted", async () => {
  await setItem("queue/2", "kept");
  jest.mocked(AsyncStorage.getAllKeys).mockResolvedValueOnce(["queue/1", "queue/2"]);

  expect(await getEntries("queue/")).toEqual([["queue/2", "kept"]]);
});
