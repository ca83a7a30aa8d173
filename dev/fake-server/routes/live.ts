import type { BreachCount, DeviceInput, User } from "@/api/generated";
import { SECOND_MS } from "@/lib/dates";

import { requireRole } from "../authorization";
import { sortItems } from "../collections";
import { createRouter } from "../context";
import { paginateItems } from "../pagination";
import { filterByQuery, filterRecords } from "../scoping";
import type { LiveStream, State } from "../state";
import { computeBreachSeconds } from "../tracking";

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

function openStream(state: State, caller: User): ReadableStream<Uint8Array> {
  let stream: LiveStream;
  let heartbeatTimer: ReturnType<typeof setInterval>;

  function removeStream(): void {
    clearInterval(heartbeatTimer);
    state.streams.delete(stream);
  }

  return new ReadableStream({
    start(controller) {
      stream = {
        caller,
        sendText: (text) => controller.enqueue(new TextEncoder().encode(text)),
        close() {
          removeStream();
          controller.close();
        },
      };
      state.streams.add(stream);
      stream.sendText(": connected\n\n");
      heartbeatTimer = setInterval(() => stream.sendText(": heartbeat\n\n"), HEARTBEAT_INTERVAL_MS);
    },
    cancel: removeStream,
  });
}

export const liveRouter = createRouter();

liveRouter.get("/live/stream", requireRole("supervisor", "admin"), (context) => {
  const { state, caller } = context.var;
  return context.body(openStream(state, caller), 200, { "Content-Type": "text/event-stream" });
});

liveRouter.get("/breaches", (context) => {
  const { state } = context.var;
  const breaches = sortItems(filterRecords(context, state.breaches), (row) => row.startAt)
    .reverse()
    .map((breach) => ({ ...breach, durationSeconds: computeBreachSeconds(state, breach) }));
  return context.json(paginateItems(context, filterByQuery(context, breaches, ["state"])));
});

liveRouter.get("/breaches/count", (context) => {
  const breaches = filterRecords(context, context.var.state.breaches);
  const openCount = breaches.filter((breach) => breach.state === "open").length;
  return context.json({ openCount } satisfies BreachCount);
});

liveRouter.post("/devices", async (context) => {
  const { state, caller } = context.var;
  const input = await context.req.json<DeviceInput>();
  const otherDevices = state.devices.filter((device) => device.token !== input.token);
  state.devices = [...otherDevices, { ...input, userId: caller.id }];
  return context.body(null, 204);
});
