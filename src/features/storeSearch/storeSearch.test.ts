import Fuse from "fuse.js";

import { buildStore, IN } from "@test/factories";

import { applyStoreFilters, NO_FILTERS } from "./storeFilters";
import { buildStoreIndex, sortIndexByDistance } from "./storeIndex";
import { buildSearchCorpus, createSubstringSearch } from "./substringSearch";
import { findTypoMatches } from "./typoSearch";

const STORES = [
  { name: "Wal-Mart Roma", chain: "Wal-Mart", city: "Toluca", lat: 19.45 },
  { name: "Mercadia Durango", chain: "Mercadia", address: "Sonora 230\nLocal B", lat: 19.47 },
  { name: "Álvaro Obregón", chain: "MERCADIA", code: "T-007", lat: 19.48, zoneId: "north" },
  { name: "mariano's", chain: "", city: "", lat: 19.46 },
].map(buildStore);

function listNames(entries) {
  return entries.map((entry) => entry.store.name);
}

async function searchWithTypos(query, stores = STORES) {
  const { entries, vocabulary } = await buildStoreIndex(stores);
  return listNames(await findTypoMatches(await buildSearchCorpus(entries), query, vocabulary));
}

beforeEach(() => jest.useRealTimers());

describe("index", () => {
  test("orders stores by name, ignoring case and accents", async () => {
    const { entries } = await buildStoreIndex(STORES);

    expect(listNames(entries)).toEqual([
      "Álvaro Obregón",
      "mariano's",
      "Mercadia Durango",
      "Wal-Mart Roma",
    ]);
  });

  test("orders stores by distance from a position", async () => {
    const { entries } = await sortIndexByDistance(await buildStoreIndex(STORES), IN);

    expect(listNames(entries)).toEqual([
      "Wal-Mart Roma",
      "mariano's",
      "Mercadia Durango",
      "Álvaro Obregón",
    ]);
  });

  test("omits a deactivated store and its chain", async () => {
    const index = await buildStoreIndex([buildStore({ active: false })]);

    expect(index).toMatchObject({ entries: [], chains: [] });
  });

  test("lists each chain once, whatever its letter case", async () => {
    const { chains } = await buildStoreIndex(STORES);

    expect(chains.map((chain) => chain.value)).toEqual(["mercadia", "wal-mart"]);
  });
});

test.each([
  ["ALVARO obregon", ["Álvaro Obregón"]],
  ["dúrango", ["Mercadia Durango"]],
  ["merca", ["Álvaro Obregón", "Mercadia Durango"]],
  ["  dur   mercadia ", ["Mercadia Durango"]],
  ["sonora 230", ["Mercadia Durango"]],
  ["toluca", ["Wal-Mart Roma"]],
  ["t-007", ["Álvaro Obregón"]],
  ["walmart", ["Wal-Mart Roma"]],
  ["wal mart", ["Wal-Mart Roma"]],
  ["mariano’s", ["mariano's"]],
  ["durango roma", []],
  ["[*", []],
])("the substring search for %j finds %j", async (query, expectedNames) => {
  const corpus = await buildSearchCorpus((await buildStoreIndex(STORES)).entries);

  expect(listNames(createSubstringSearch(corpus)(query))).toEqual(expectedNames);
});

test.each([
  [
    "deleting the last word",
    "mercadia durango",
    "mercadia",
    ["Álvaro Obregón", "Mercadia Durango"],
  ],
  ["changing the first word", "roma durango", "mercadia durango", ["Mercadia Durango"]],
])(
  "%s of a query discards its earlier matches",
  async (_edit, firstQuery, query, expectedNames) => {
    const corpus = await buildSearchCorpus((await buildStoreIndex(STORES)).entries);
    const findMatches = createSubstringSearch(corpus);
    findMatches(firstQuery);

    expect(listNames(findMatches(query))).toEqual(expectedNames);
  },
);

describe("typo search", () => {
  test.each([
    ["a missing letter", "durngo"],
    ["an extra letter", "duranngo"],
    ["a wrong letter", "duramgo"],
    ["a wrong first letter", "furango"],
    ["swapped letters", "durnago"],
    ["a missing space", "mercadiadurango"],
    ["an unfinished word", "duramg"],
    ["a typo beside a correct word", "mercadia durngo"],
    ["a typo in each word", "mercdia durngo"],
  ])("tolerates %s", async (_typo, query) => {
    expect(await searchWithTypos(query)).toEqual(["Mercadia Durango"]);
  });

  test("tolerates a typo that is a word of another store", async () => {
    const stores = [...STORES, buildStore({ name: "La Rosa" })];

    expect(await searchWithTypos("walmart rosa", stores)).toEqual(["Wal-Mart Roma"]);
  });

  test("never corrects a number", async () => {
    expect(await searchWithTypos("sonora 231")).toEqual([]);
  });

  test("finds nothing for an unrelated word", async () => {
    expect(await searchWithTypos("farmacia")).toEqual([]);
  });

  test("gives Fuse only the 150 most similar words", async () => {
    const setCollection = jest.spyOn(Fuse.prototype, "setCollection");
    const letters = [..."abcdefhijklmpqrstuvw"];
    const otherStores = letters.flatMap((first) =>
      letters.map((second) => buildStore({ name: `Dur${first}${second}` })),
    );

    const names = await searchWithTypos("durngo", [...otherStores, ...STORES]);

    expect(setCollection.mock.calls[0][0]).toHaveLength(150);
    expect(names).toEqual(["Mercadia Durango"]);
  });
});

test.each([
  [{ chain: "mercadia" }, ["Álvaro Obregón", "Mercadia Durango"]],
  [{ zone: "north" }, ["Álvaro Obregón"]],
  [{ city: "toluca" }, ["Wal-Mart Roma"]],
  [{ visitedToday: "yes" }, ["Mercadia Durango"]],
  [{ chain: "mercadia", visitedToday: "no" }, ["Álvaro Obregón"]],
])("the filters %j keep %j", async (filters, expectedNames) => {
  const { entries } = await buildStoreIndex(STORES);
  const visitedStoreIds = new Set([STORES[1].id]);

  const matches = await applyStoreFilters(entries, { ...NO_FILTERS, ...filters }, visitedStoreIds);

  expect(listNames(matches)).toEqual(expectedNames);
});
