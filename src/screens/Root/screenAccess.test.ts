import { readdirSync } from "node:fs";
import path from "node:path";

import { en } from "@/locales/en";

import { SCREEN_ACCESS } from "./screenAccess";

const APP_DIRECTORY = path.join(__dirname, "../../../app");

/** Returns the screens of the navigator in `directory`. A directory with a layout is one screen. */
function listScreenNames(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    if (entry.name === "_layout.tsx") return [];
    if (entry.isFile()) return path.basename(entry.name, ".tsx");
    const subdirectory = path.join(directory, entry.name);
    if (readdirSync(subdirectory).includes("_layout.tsx")) return entry.name;
    return listScreenNames(subdirectory).map((name) => `${entry.name}/${name}`);
  });
}

test("lists every screen of app/ exactly once", () => {
  const listedNames = SCREEN_ACCESS.flatMap(({ screenNames }) => screenNames);

  expect(listedNames.sort()).toEqual(listScreenNames(APP_DIRECTORY).sort());
});

test("every screen of app/(tabs) is a named tab", () => {
  const screenNames = listScreenNames(path.join(APP_DIRECTORY, "(tabs)"));

  expect(screenNames.sort()).toEqual(Object.keys(en.tabs).sort());
});
