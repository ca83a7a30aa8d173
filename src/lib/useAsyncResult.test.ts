import { renderHook } from "@testing-library/react-native";

import { advanceTime, flushPendingWork } from "@test/advanceTime";

import { useAsyncResult } from "./useAsyncResult";

function createComputation(result, durationMs) {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs, result)));
}

async function startSlowComputation() {
  const view = renderHook(useAsyncResult, { initialProps: createComputation("first", 100) });
  await flushPendingWork();
  return view;
}

test("a slow result never replaces a newer one", async () => {
  const { result, rerender } = await startSlowComputation();

  rerender(createComputation("second", 10));
  await advanceTime(200);

  expect(result.current).toBe("second");
});

test("skips a computation that is superseded before it starts", async () => {
  const { rerender } = await startSlowComputation();
  const supersededComputation = createComputation("second", 10);

  rerender(supersededComputation);
  rerender(createComputation("third", 10));
  await advanceTime(200);

  expect(supersededComputation).not.toHaveBeenCalled();
});
