import { act } from "react";

const runningProcesses = new Set<AppProcess>();

export function killAllProcesses() {
  runningProcesses.clear();
}

/** One run of the app. Once it is killed, its calls never settle and its listeners stay silent. */
export class AppProcess {
  constructor() {
    runningProcesses.add(this);
  }

  kill() {
    runningProcesses.delete(this);
  }

  /** Runs `operation` asynchronously, like a call to a native module. */
  async runNativeCall<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    await Promise.resolve();
    await this.suspendIfKilled();
    try {
      return await operation();
    } finally {
      await this.suspendIfKilled();
    }
  }

  /** Returns a Jest mock that runs `implementation` as a native call. */
  createNativeMethod<Parameters extends unknown[], Result>(
    implementation: (...parameters: Parameters) => Result | Promise<Result>,
  ) {
    return jest.fn((...parameters: Parameters) =>
      this.runNativeCall(() => implementation(...parameters)),
    );
  }

  createEmitter<Value>() {
    const listeners = new Set<(value: Value) => void>();
    return {
      listeners,
      addListener: (listener: (value: Value) => void) => {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      emitValue: (value: Value) => {
        if (!runningProcesses.has(this)) return;
        act(() => [...listeners].forEach((listener) => listener(value)));
      },
    };
  }

  private async suspendIfKilled() {
    if (!runningProcesses.has(this)) await new Promise(() => {});
  }
}
