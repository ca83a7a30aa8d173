import { parseMediaId } from "@/lib/mediaUrl";
import { flushPendingWork } from "@test/advanceTime";
import {
  buildAttendanceRecord,
  buildCaptureRecord,
  buildCheckInRecord,
  buildField,
  FORM,
} from "@test/factories";
import { restartSession } from "@test/startSession";
import { countUnsentRecords, saveRecords, startSyncSession } from "@test/syncSession";

const PHOTO_FORM = { ...FORM, fields: [buildField({ key: "shelf", type: "photo" })] };

async function takePhotos(photoCount) {
  const context = await startSyncSession({ forms: [PHOTO_FORM] });
  const { session, device } = context;
  const photoUrls = await Promise.all(
    Array.from({ length: photoCount }, () =>
      session.storage.photos.storePhoto(device.createImage()),
    ),
  );
  return { ...context, photoUrls };
}

async function saveCapture(session, photoUrls, checkIn = buildCheckInRecord()) {
  await saveRecords(session, [checkIn]);
  await session.sync.saveRecord(buildCaptureRecord(checkIn, { values: { shelf: photoUrls } }), {
    photoUrls,
  });
  await flushPendingWork();
}

test("a clock-in does not wait for its selfie", async () => {
  const { session, server, photoUrls } = await takePhotos(1);
  server.suspendRequests("POST /media");

  await session.sync.saveRecord(buildAttendanceRecord({ selfieUrl: photoUrls[0] }), { photoUrls });
  await flushPendingWork();

  expect(server.state.attendanceEvents).toHaveLength(1);
});

describe("when the second of two photos gets 503 and the app restarts", () => {
  async function failSecondPhotoAndRestart() {
    const { session, server, device, photoUrls } = await takePhotos(2);
    const resumeFirstUpload = server.suspendRequests("POST /media", { count: 1 });
    await saveCapture(session, photoUrls);
    server.failRequests("POST /media", 503);
    resumeFirstUpload();
    await flushPendingWork();
    return restartSession(device);
  }

  test("the capture still counts as pending and both files are kept", async () => {
    const { session, server } = await failSecondPhotoAndRestart();

    expect(server.state.media).toHaveLength(1);
    expect(countUnsentRecords(session)).toBe(1);
    expect(await session.storage.photos.listMediaIds()).toHaveLength(2);
  });

  test("the server finally has one capture with two photos", async () => {
    const { session, server } = await failSecondPhotoAndRestart();

    server.clearRules();
    await session.sync.uploadPending({ ignoreBackoff: true });

    const mediaUrls = server.state.media.map((media) => media.url);
    expect(mediaUrls).toHaveLength(2);
    expect(server.state.captures.map((capture) => capture.photoUrls)).toEqual([mediaUrls]);
  });
});

test("editing a capture does not upload its photo again", async () => {
  const { session, server, photoUrls } = await takePhotos(1);
  const checkIn = buildCheckInRecord();
  await saveCapture(session, photoUrls, checkIn);
  await session.sync.syncNow();

  await saveCapture(session, photoUrls, checkIn);

  expect(server.getRequests("POST /media")).toHaveLength(1);
});

test("a missing file does not hold back the next photo", async () => {
  const { session, server, device, photoUrls } = await takePhotos(2);
  device.setAirplaneMode(true);
  await saveCapture(session, photoUrls);
  await session.storage.photos.deletePhoto(parseMediaId(photoUrls[0]));

  device.setAirplaneMode(false);
  await flushPendingWork();

  expect(server.state.media.map((media) => media.url)).toEqual([photoUrls[1]]);
});

test("an uploaded photo stays on the phone while its record has failed", async () => {
  const { session, server, device, photoUrls } = await takePhotos(1);
  server.failRequests("POST /captures", 422);
  await saveCapture(session, photoUrls);

  const restarted = await restartSession(device);

  expect(await restarted.session.storage.photos.listMediaIds()).toHaveLength(1);
});

test("a restart deletes a discarded photo and keeps that of a draft", async () => {
  const { session, device, photoUrls } = await takePhotos(2);
  await session.storage.drafts.saveDraft({
    visitId: "visit",
    definitionId: FORM.id,
    photoUrls: [photoUrls[0]],
  });

  const restarted = await restartSession(device);

  expect(await restarted.session.storage.photos.listMediaIds()).toEqual([
    parseMediaId(photoUrls[0]),
  ]);
});

test("a restart deletes a selfie once it and its clock-in are acknowledged", async () => {
  const { session, device, photoUrls } = await takePhotos(1);
  await session.sync.saveRecord(buildAttendanceRecord({ selfieUrl: photoUrls[0] }), { photoUrls });
  await flushPendingWork();
  await session.sync.syncNow();

  const restarted = await restartSession(device);

  expect(await restarted.session.storage.photos.listMediaIds()).toEqual([]);
});
