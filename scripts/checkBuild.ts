import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { type Bundle, findBundleProblems, formatMegabytes } from "./bundleRules";
import { OFFLINE_EXPO_ENVIRONMENT } from "./expoEnvironment";
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from "./paths";

const PLATFORMS = ["android", "ios"];
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, "export");
/** A release needs an address. These bundles are inspected and never run. */
const PLACEHOLDER_API_BASE_URL = "https://api.example.com";
/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function exportBundles(): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", OUTPUT_DIRECTORY, "--source-maps"],
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      NODE_ENV: "production",
      API_BASE_URL: PLACEHOLDER_API_BASE_URL,
    },
  });
}

function readBundle(platform: string): Bundle {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, "metadata.json"), "utf8"));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  return {
    sizeBytes: statSync(bundlePath).size,
    modulePaths: JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources,
  };
}

exportBundles();
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.sizeBytes)}, ${bundle.modulePaths.length} modules`,
  );
  for (const problem of findBundleProblems(bundle)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
