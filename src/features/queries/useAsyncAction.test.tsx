import { onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { createQueryClient } from "@/api/queryClient";
import { flushPendingWork } from "@test/advanceTime";

import { useAsyncAction } from "./useAsyncAction";

function renderAction(action: (input: string) => Promise<unknown>) {
  const client = createQueryClient();
  const { result } = renderHook(() => useAsyncAction(action), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });

  async function startAction(input = "input") {
    void result.current.run(input);
    await flushPendingWork();
  }

  return { result, startAction };
}

afterEach(() => onlineManager.setOnline(true));

test("is pending while the action runs", async () => {
  const { result, startAction } = renderAction(() => new Promise(() => {}));

  await startAction();

  expect(result.current.pending).toBe(true);
});

test("ignores a second run that starts before the next render", async () => {
  const action = jest.fn().mockResolvedValue(undefined);
  const { result } = renderAction(action);

  void result.current.run("first");
  void result.current.run("second");
  await flushPendingWork();

  expect(action.mock.calls).toEqual([["first"]]);
});

test("runs while the phone reports no connection", async () => {
  onlineManager.setOnline(false);
  const action = jest.fn().mockResolvedValue(undefined);

  await renderAction(action).startAction();

  expect(action).toHaveBeenCalledTimes(1);
});

test("reports a failure through error instead of rejecting", async () => {
  const { result } = renderAction(jest.fn().mockRejectedValue(new Error("Disk full")));

  await expect(result.current.run("input")).resolves.toBeUndefined();
  await flushPendingWork();

  expect(result.current).toMatchObject({ pending: false, error: new Error("Disk full") });
});

test("a successful run clears the previous error", async () => {
  const { result, startAction } = renderAction(
    jest.fn().mockRejectedValueOnce(new Error("Disk full")),
  );
  await startAction();

  await startAction();

  expect(result.current).toMatchObject({ pending: false, error: null });
});

test("clearError removes the error", async () => {
  const { result, startAction } = renderAction(jest.fn().mockRejectedValue(new Error("Disk full")));
  await startAction();

  act(() => result.current.clearError());
  await flushPendingWork();

  expect(result.current.error).toBeNull();
});
