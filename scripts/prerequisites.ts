import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";

import { engines } from "../package.json";
import { PYTHON_PATH } from "./paths";

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireNodeVersion(): void {
  const minVersion = engines.node.replace(">=", "");
  if (process.versions.node.localeCompare(minVersion, "en", { numeric: true }) < 0) {
    exitWithMessage(`Node.js ${minVersion} or newer is required; this is ${process.version}.`);
  }
}

export function requireServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage(
      "The server's packages are missing. With Python 3.11+ and Poetry 2, run: poetry -C server install",
    );
  }
}

export async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, "listening").catch(() =>
    exitWithMessage(`Port ${port} is in use. Stop the program that listens on it.`),
  );
  await once(server.close(), "close");
}
