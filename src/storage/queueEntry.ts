import type {
  AttendanceEventInput,
  CancellationInput,
  CaptureInput,
  CheckOutInput,
  PingInput,
  RouteSkipInput,
  SurveyResponseInput,
  TrackingMode,
  VisitInput,
} from "@/api/generated";
import type { RequestErrorCode } from "@/api/RequestError";

/** Something that a worker did. Each kind is one idempotent API call. */
export type FieldRecord =
  | { kind: "attendance"; payload: AttendanceEventInput }
  | { kind: "skip"; payload: RouteSkipInput }
  | { kind: "checkIn"; payload: VisitInput }
  | { kind: "capture"; payload: CaptureInput }
  | { kind: "response"; payload: SurveyResponseInput }
  | { kind: "captureDeletion"; visitId: string; captureId: string }
  | { kind: "checkOut"; visitId: string; payload: CheckOutInput }
  | { kind: "cancellation"; visitId: string; payload: CancellationInput };

export interface PhotoRecord {
  kind: "photo";
  mediaId: string;
}

export interface PingRecord {
  kind: "ping";
  /** Null when only a change of `trackingMode` is reported. */
  payload: PingInput | null;
  trackingMode: TrackingMode;
}

export type QueuedRecord = FieldRecord | PhotoRecord | PingRecord;

/** `dismissed` is a failed record that the user has acknowledged. Its data stays on the phone. */
type SyncState = "pending" | "synced" | "failed" | "dismissed";

/** The stored format of the queue. */
export interface QueueEntry {
  id: string;
  /** Orders entries by creation, which the phone's clock cannot be trusted to do. */
  sequence: number;
  createdAt: string;
  record: QueuedRecord;
  /** The name of the store, form or survey concerned, for display. */
  subject: string | null;
  /** The photos that `record` references. */
  photoUrls: string[];
  syncState: SyncState;
  errorCode: RequestErrorCode | null;
}

export function getVisitId(record: QueuedRecord): string | null {
  switch (record.kind) {
    case "checkIn":
      return record.payload.id;
    case "capture":
    case "response":
      return record.payload.visitId;
    case "captureDeletion":
    case "checkOut":
    case "cancellation":
      return record.visitId;
    default:
      return null;
  }
}
