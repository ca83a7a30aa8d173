import { buildAuthorizationHeaders } from "@/api/client";
import { MULTIPART_OPTIONS } from "@/api/multipart";
import { flushPendingWork } from "@test/advanceTime";
import { buildMedia, SUPERVISOR, TODAY, WORKER } from "@test/factories";
import { startSession } from "@test/startSession";
import { API_BASE_URL, createTestServer } from "@test/testServer";

import { createFakeDevice } from ".";

async function openStream() {
  const { server, device, session } = await startSession({ user: SUPERVISOR });
  const abortController = new AbortController();
  const { body } = await device.network.fetchStream(`${API_BASE_URL}/live/stream`, {
    headers: buildAuthorizationHeaders(await session.tokens.getAccessToken()),
    signal: abortController.signal,
  });
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  await reader.read();
  return { server, device, reader, abortController };
}

test("rejects a value above 2 MB", async () => {
  const { keyValueStorage } = createFakeDevice();

  await expect(keyValueStorage.setItem("key", "x".repeat(2_100_000))).rejects.toThrow("exceeds");
});

test("keeps stored values across a restart", async () => {
  const device = createFakeDevice();
  await device.keyValueStorage.setItem("key", "value");

  expect(await device.restart().keyValueStorage.getItem("key")).toBe("value");
});

test("never completes a write that is pending when the process is killed", async () => {
  const device = createFakeDevice();
  const onSettled = jest.fn();
  void device.files.writeText("note.txt", "text").finally(onSettled);

  const restartedDevice = device.restart();
  await flushPendingWork();

  expect(onSettled).not.toHaveBeenCalled();
  expect(await restartedDevice.files.readText("note.txt")).toBeNull();
});

test("uploads a file without any time passing", async () => {
  const { server, device, session } = await startSession();
  const file = await device.files.createMultipartPart(device.createSpreadsheet("a.csv", "bytes"));

  void session.api.uploadMedia({ body: { id: "media-id", file }, ...MULTIPART_OPTIONS });
  await flushPendingWork();

  expect(Buffer.from(server.state.media[0].content).toString()).toBe("bytes");
});

test("downloads a file", async () => {
  const media = buildMedia({ content: new TextEncoder().encode("bytes") });
  const { device, session } = await startSession({ server: createTestServer({ media: [media] }) });
  const headers = buildAuthorizationHeaders(await session.tokens.getAccessToken());

  await device.files.downloadFile(`${API_BASE_URL}${media.url}`, "images/a.jpg", headers);

  expect(await device.files.readText("images/a.jpg")).toBe("bytes");
});

test("streams a published event", async () => {
  const { server, reader } = await openStream();

  server.publishEvent({ type: "capture", userId: WORKER.id, date: TODAY, visitId: "visit-id" });

  expect((await reader.read()).value).toContain('"visitId":"visit-id"');
});

test("breaks an open stream in airplane mode", async () => {
  const { device, reader } = await openStream();

  device.setAirplaneMode(true);

  await expect(reader.read()).rejects.toThrow("Network Error");
});

test("closes the server's stream when the request is aborted", async () => {
  const { server, abortController } = await openStream();

  abortController.abort();
  await flushPendingWork();

  expect(server.state.streams.size).toBe(0);
});
