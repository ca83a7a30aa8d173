/** Starts the server, Metro for phones and the browser preview. `--fake` uses the fake server. */
import concurrently, { type ConcurrentlyCommandInput } from "concurrently";
import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import logins from "@dev/demo-data/logins.json";

import { OFFLINE_EXPO_ENVIRONMENT } from "./expoEnvironment";
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths";
import { requireFreePort, requireNodeVersion, requireServerPackages } from "./prerequisites";

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
/** Every interface, so that a phone on the same network reaches the API. */
const API_LISTEN_OPTIONS = `--host 0.0.0.0 --port ${API_PORT}`;

function buildPythonCommand(name: string, moduleAndArguments: string): ConcurrentlyCommandInput {
  return { name, command: `"${PYTHON_PATH}" -u -m ${moduleAndArguments}`, cwd: SERVER_DIRECTORY };
}

function buildExpoCommand(name: string, options: string): ConcurrentlyCommandInput {
  return { name, command: `expo start ${options}`, env: OFFLINE_EXPO_ENVIRONMENT };
}

const SERVER_COMMANDS = [
  buildPythonCommand("api", `flask --app dev.app run ${API_LISTEN_OPTIONS} --reload --no-debugger`),
  buildPythonCommand("worker", "celery --quiet --app dev.app:worker worker --pool solo"),
  buildPythonCommand("beat", "celery --quiet --app dev.app:worker beat"),
  buildPythonCommand("simulator", `dev.simulator --api-url http://127.0.0.1:${API_PORT}`),
];

const FAKE_SERVER_COMMANDS = [
  { name: "fake-api", command: `tsx dev/fake-server/main.ts ${API_LISTEN_OPTIONS}` },
];

const APP_COMMANDS = [
  buildExpoCommand("metro", `--dev-client --port ${METRO_PORT}`),
  buildExpoCommand("preview", `dev/preview --web --port ${PREVIEW_PORT}`),
];

function prepareDatabase(): void {
  requireServerPackages();
  const { status } = spawnSync(PYTHON_PATH, ["-m", "dev.prepare"], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(1);
}

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((info) => info?.family === "IPv4" && !info.internal)?.address ?? "localhost"
  );
}

function printAddresses(): void {
  const address = findNetworkAddress();
  const rows = [
    ["Browser preview", `http://localhost:${PREVIEW_PORT} (the first load builds the app)`],
    ["Metro for phones", `http://${address}:${METRO_PORT}`],
    ["API", `http://${address}:${API_PORT}`],
    ...logins.map(({ role, email, password }) => [`Demo ${role}`, `${email} / ${password}`]),
  ];
  const lines = rows.map(([label = "", value]) => `  ${label.padEnd(18)}${value}`);
  console.log(`\nVereda is starting. Press Ctrl+C to stop it.\n\n${lines.join("\n")}\n`);
}

async function startDevelopment(): Promise<void> {
  const { fake } = parseArgs({ options: { fake: { type: "boolean" } } }).values;
  requireNodeVersion();
  await Promise.all([API_PORT, METRO_PORT, PREVIEW_PORT].map(requireFreePort));
  if (!fake) prepareDatabase();
  printAddresses();

  const commands = [...(fake ? FAKE_SERVER_COMMANDS : SERVER_COMMANDS), ...APP_COMMANDS];
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ["failure"],
    prefixColors: "auto",
  });
  // The failed command has printed its own error.
  await result.catch(() => process.exit(1));
}

void startDevelopment();
