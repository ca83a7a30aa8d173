import { expect } from "@playwright/test";

import type { FieldType } from "@/api/generated";
import type { BuilderCatalogue } from "@/features/formBuilder/useFieldDrafts";
import type { Translate } from "@/locales/translator";

import { fillField, getButton, openCatalogue, saveAndReturnToManage } from "./adminSteps";
import type { Phone } from "./Phone";

interface FieldDefinition {
  type: FieldType;
  label: string;
  options?: [string, string];
  productNames?: string[];
  required?: boolean;
}

/** Presses Done in the topmost sheet, and waits until that sheet has closed. */
export async function finishSheet(phone: Phone, t: Translate) {
  const doneButtons = getButton(phone, t("common.done"));
  const sheetCount = await doneButtons.count();
  await doneButtons.last().click();
  await expect(doneButtons).toHaveCount(sheetCount - 1);
}

async function pickItems(phone: Phone, t: Translate, names: string[]) {
  for (const name of names) await phone.page.getByRole("checkbox", { name }).click();
  await finishSheet(phone, t);
}

/** Fills in a new field and leaves its sheet open. */
export async function startField(
  phone: Phone,
  t: Translate,
  catalogue: BuilderCatalogue,
  field: FieldDefinition,
) {
  const { page } = phone;
  await getButton(phone, t(`formBuilder.${catalogue}.addField`)).click();
  const typeButton = page.getByRole("button", {
    name: t(`formBuilder.types.${field.type}.description`),
  });
  await typeButton.click();
  // The sheet of field types keeps its own buttons until its closing animation ends.
  await expect(typeButton).toBeHidden();
  await fillField(phone, t(`formBuilder.${catalogue}.fieldLabel`), field.label);
  for (const [index, option] of (field.options ?? []).entries()) {
    await fillField(phone, t("formBuilder.options.label", { number: index + 1 }), option);
  }
  if (field.productNames) {
    await page.getByRole("button", { name: t("formBuilder.products.choose") }).click();
    await pickItems(phone, t, field.productNames);
  }
  if (field.required)
    await page.getByRole("switch", { name: t("formBuilder.field.required") }).click();
}

interface FormDefinition {
  name: string;
  fields: FieldDefinition[];
  requiredForCheckOut?: boolean;
}

/** Builds a metric form or a survey. Starts and ends on Manage. */
export async function addFormOrSurvey(
  phone: Phone,
  t: Translate,
  catalogue: BuilderCatalogue,
  { name, fields, requiredForCheckOut }: FormDefinition,
) {
  await openCatalogue(phone, t, catalogue);
  await getButton(phone, t(`formBuilder.${catalogue}.add`)).click();
  await fillField(phone, t(`formBuilder.${catalogue}.name`), name);
  if (requiredForCheckOut) {
    await phone.page.getByRole("switch", { name: t("formBuilder.forms.required") }).click();
  }
  for (const field of fields) {
    await startField(phone, t, catalogue, field);
    await finishSheet(phone, t);
  }
  await saveAndReturnToManage(phone, t, t(`formBuilder.${catalogue}.save`), name);
}

interface ScheduleDefinition {
  workerName: string;
  weekdayName: string;
  storeNames: string[];
}

/** Starts and ends on Manage. */
export async function addSchedule(
  phone: Phone,
  t: Translate,
  { workerName, weekdayName, storeNames }: ScheduleDefinition,
) {
  const { page } = phone;
  await openCatalogue(phone, t, "schedules");
  await getButton(phone, t("schedules.list.add")).click();
  await getButton(phone, t("schedules.person.choose")).click();
  await page.getByRole("radio", { name: workerName }).click();
  await page.getByRole("checkbox", { name: weekdayName }).click();
  await getButton(phone, t("schedules.stops.add")).click();
  await pickItems(phone, t, storeNames);
  await saveAndReturnToManage(phone, t, t("schedules.save"), workerName);
}

/** Holds the row `name` and drags it onto the row `targetName`. Release it with `mouse.up()`. */
export async function dragRow(phone: Phone, t: Translate, name: string, targetName: string) {
  const { mouse } = phone.page;
  const handle = getButton(phone, t("common.reorder.actions", { name }));
  const targetHandle = getButton(phone, t("common.reorder.actions", { name: targetName }));
  await handle.hover();
  const { x, y, width, height } = await targetHandle.evaluate((element) =>
    element.getBoundingClientRect(),
  );
  await mouse.down();
  // The list disables its rows once the long press has started the drag.
  await expect(targetHandle).toHaveCSS("pointer-events", "none");
  await mouse.move(x + width / 2, y + height / 2, { steps: 20 });
}
