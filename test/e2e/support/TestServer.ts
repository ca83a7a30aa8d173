import axios, { type AxiosInstance } from "axios";
import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

import { toTimestamp } from "@/lib/dates";

import { PASSWORD, TIME_ZONE } from "./defaults";
import { PYTHON_PATH, SERVER_DIRECTORY } from "../../../scripts/paths";

interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

interface Push {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** The real API and Celery worker on a temporary database, for one Playwright worker. */
export class TestServer {
  private readonly client: AxiosInstance;

  private constructor(
    readonly url: string,
    private readonly databaseUrl: string,
    private readonly childProcess: ChildProcess,
  ) {
    this.client = axios.create({ baseURL: `${url}/test-support`, adapter: "fetch" });
  }

  static async start() {
    const childProcess = spawn(PYTHON_PATH, ["-m", "dev.test_support"], {
      cwd: SERVER_DIRECTORY,
      stdio: ["pipe", "pipe", "inherit"],
      // Ctrl+C must not interrupt its cleanup, which starts when its standard input closes.
      detached: true,
    });
    await once(childProcess, "spawn");
    for await (const line of createInterface(childProcess.stdout)) {
      const { apiUrl, databaseUrl } = JSON.parse(line);
      return new TestServer(apiUrl, databaseUrl, childProcess);
    }
    throw new Error("dev.test_support exited before printing its URLs");
  }

  async stop() {
    this.childProcess.stdin?.end();
    if (this.childProcess.exitCode === null) await once(this.childProcess, "exit");
  }

  async deleteAllData() {
    await this.client.post("/reset");
  }

  /** Moves only the server's clock. `TestClock.setTime` also moves the phones' clocks. */
  async setTime(epochMs: number) {
    await this.client.put("/time", { time: toTimestamp(epochMs) });
  }

  async createOrganisation(adminEmail: string) {
    await this.client.post("/organisations", {
      name: "Distribuidora Norte",
      timezone: TIME_ZONE,
      adminName: "Marta Vidal",
      adminEmail,
      password: PASSWORD,
    });
  }

  /** Runs an operator's command, in a process of its own, on this server's database. */
  async runFlaskCommand(commandArguments: string[]) {
    await promisify(execFile)(
      PYTHON_PATH,
      ["-m", "flask", "--app", "dev.app", ...commandArguments],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: this.databaseUrl },
      },
    );
  }

  async loadDemoOrganisation() {
    await this.client.post("/demo-organisation");
  }

  async runPeriodicTask(taskName: string) {
    await this.client.post(`/tasks/${taskName}`);
  }

  async listMails() {
    return (await this.client.get<Mail[]>("/mails")).data;
  }

  async listPushes() {
    return (await this.client.get<Push[]>("/pushes")).data;
  }
}
