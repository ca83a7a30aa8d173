import type { Api } from "@/api/generated";
import { uploadImage } from "@/api/media";
import { hasErrorCode, RequestError } from "@/api/RequestError";
import type { FieldRecord, PhotoRecord, PingRecord, QueuedRecord } from "@/storage/queueEntry";

import type { SyncContext } from "./syncContext";

/** A success status alone is no acknowledgement, because a captive portal also sends one. */
function requireAcknowledgement(received: unknown, expected: string | number): void {
  if (received !== expected) {
    throw new RequestError(
      "no_connection",
      `The reply acknowledges ${received} instead of ${expected}`,
    );
  }
}

async function requireEchoedId(
  request: Promise<{ data: { id: string } }>,
  id: string,
): Promise<void> {
  requireAcknowledgement((await request).data.id, id);
}

async function sendCaptureDeletion(api: Api, captureId: string): Promise<void> {
  try {
    await api.deleteCapture({ path: { id: captureId } });
  } catch (error) {
    // The capture was refused and dismissed, so the server has nothing to delete.
    if (!hasErrorCode(error, "not_found")) throw error;
  }
}

async function sendFieldRecord({ api }: SyncContext, record: FieldRecord): Promise<void> {
  switch (record.kind) {
    case "attendance":
      return requireEchoedId(
        api.createAttendanceEvent({ body: record.payload }),
        record.payload.id,
      );
    case "skip":
      return requireEchoedId(api.createRouteSkip({ body: record.payload }), record.payload.id);
    case "checkIn":
      return requireEchoedId(api.createVisit({ body: record.payload }), record.payload.id);
    case "capture":
      return requireEchoedId(api.createCapture({ body: record.payload }), record.payload.id);
    case "response":
      return requireEchoedId(api.createResponse({ body: record.payload }), record.payload.id);
    case "captureDeletion":
      return sendCaptureDeletion(api, record.captureId);
    case "checkOut": {
      const path = { id: record.visitId };
      return requireEchoedId(api.checkOutVisit({ path, body: record.payload }), path.id);
    }
    case "cancellation": {
      const path = { id: record.visitId };
      return requireEchoedId(api.cancelVisit({ path, body: record.payload }), path.id);
    }
  }
}

async function sendPhoto(
  { api, device, storage }: SyncContext,
  { mediaId }: PhotoRecord,
): Promise<void> {
  const uri = await storage.photos.getUri(mediaId);
  // A permanent error, so that a missing file cannot hold back the photos behind it.
  if (uri === null)
    throw new RequestError("invalid_image", `The file of photo ${mediaId} is missing`, 422);
  const media = await uploadImage(api, device.files, mediaId, uri);
  requireAcknowledgement(media.id, mediaId);
}

async function sendPings({ api }: SyncContext, records: PingRecord[]): Promise<void> {
  const pings = records.flatMap((record) => record.payload ?? []);
  const { data } = await api.uploadPings({
    body: { pings, trackingMode: records.at(-1)?.trackingMode },
  });
  requireAcknowledgement(data.storedCount + data.discardedCount, pings.length);
}

/** Resolves once the server has acknowledged every record. Pings share one request. */
export async function sendRecords(context: SyncContext, records: QueuedRecord[]): Promise<void> {
  const pings: PingRecord[] = [];
  for (const record of records) {
    if (record.kind === "ping") pings.push(record);
    else if (record.kind === "photo") await sendPhoto(context, record);
    else await sendFieldRecord(context, record);
  }
  if (pings.length > 0) await sendPings(context, pings);
}
