import { buildCaptureRecord, buildCheckInRecord, buildTimestamp, FORM } from "@test/factories";
import { saveRecords, startSyncSession } from "@test/syncSession";

import { openDraft } from "./DraftManager";

async function savePriceOnThisPhone() {
  const { session } = await startSyncSession();
  const checkIn = buildCheckInRecord();
  await saveRecords(session, [checkIn]);
  const openForm = () => openDraft(session, checkIn.payload.id, FORM.id);
  const manager = openForm();
  manager.editor.setValue("field/price", "10");
  await manager.submitAnswers();
  return { session, checkIn, openForm };
}

async function savePriceOnOtherPhone({ session, checkIn }, price) {
  const overrides = { values: { price }, createdAt: buildTimestamp("09:05") };
  await session.api.createCapture({ body: buildCaptureRecord(checkIn, overrides).payload });
  await session.sync.syncNow();
}

test("a later save from another phone replaces this phone's saved answers", async () => {
  const context = await savePriceOnThisPhone();

  await savePriceOnOtherPhone(context, 20);

  expect(context.openForm().editor.values).toEqual({ "field/price": "20" });
});

test("a later save from another phone keeps this phone's unsaved edit", async () => {
  const context = await savePriceOnThisPhone();
  const manager = context.openForm();
  const stopAutosave = manager.startAutosave();
  manager.editor.setValue("field/price", "15");
  stopAutosave();

  await savePriceOnOtherPhone(context, 20);

  expect(context.openForm().editor.values).toEqual({ "field/price": "15" });
});
