import { expect, type FileChooser } from "@playwright/test";

import type { CatalogueName } from "@/features/catalogue/catalogues";
import { formatCoordinates } from "@/lib/coordinates";
import type { Position } from "@/lib/geometry";
import type { Translate } from "@/locales/translator";

import { PASSWORD } from "./defaults";
import type { Phone } from "./Phone";

/** As fractions of the map's size. */
const ZONE_CORNERS = [
  { x: 0.14, y: 0.32 },
  { x: 0.64, y: 0.24 },
  { x: 0.89, y: 0.43 },
  { x: 0.82, y: 0.72 },
  { x: 0.31, y: 0.8 },
  { x: 0.1, y: 0.58 },
];

export function getButton({ page }: Phone, name: string) {
  return page.getByRole("button", { name, exact: true });
}

export function fillField({ page }: Phone, label: string, text: string) {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

/** Opens the picker of the field `label` and chooses `optionName`. */
export async function selectOption({ page }: Phone, label: string, optionName: string) {
  await page.getByRole("button", { name: `${label}:` }).click();
  const option = page.getByRole("radio", { name: optionName });
  await option.click();
  await expect(option).toBeHidden();
}

/** Starts on Manage. */
export function openCatalogue({ page }: Phone, t: Translate, catalogue: CatalogueName) {
  return page.getByRole("button", { name: t(`manage.catalogues.${catalogue}`) }).click();
}

/** Draws a hexagon, a few kilometres wide, around the phone's position. */
export async function drawZone(phone: Phone, t: Translate) {
  const positionButton = getButton(phone, t("zones.showPosition"));
  await positionButton.click();
  await expect(phone.page.getByLabel(t("common.yourPosition"))).toBeVisible();
  const map = phone.page.getByTestId("map").filter({ visible: true });
  const { width, height } = await map.evaluate((element) => element.getBoundingClientRect());
  for (const { x, y } of ZONE_CORNERS) {
    await map.click({ position: { x: x * width, y: y * height } });
  }
}

/** Saves the open editor, and waits for the list to show `name`. */
export async function saveAndReturnToManage(
  phone: Phone,
  t: Translate,
  saveLabel: string,
  name: string,
) {
  await getButton(phone, saveLabel).click();
  await expect(getButton(phone, saveLabel)).toBeHidden();
  await expect(phone.page.getByRole("button", { name }).first()).toBeVisible();
  await getButton(phone, t("common.back")).click();
}

/** Like each `add` step, starts and ends on Manage. The zone surrounds the phone's position. */
export async function addZone(phone: Phone, t: Translate, { name }: { name: string }) {
  await openCatalogue(phone, t, "zones");
  await getButton(phone, t("zones.list.add")).click();
  await drawZone(phone, t);
  await fillField(phone, t("zones.name"), name);
  await saveAndReturnToManage(phone, t, t("zones.save"), name);
}

interface StoreFields {
  name: string;
  position: Position;
  address?: string;
}

export async function addStore(
  phone: Phone,
  t: Translate,
  { name, position, address = "" }: StoreFields,
) {
  await openCatalogue(phone, t, "stores");
  await getButton(phone, t("storeEditor.list.add")).click();
  await fillField(phone, t("storeEditor.name"), name);
  await fillField(phone, t("storeEditor.address"), address);
  await fillField(phone, t("storeEditor.coordinates.label"), formatCoordinates(position));
  await saveAndReturnToManage(phone, t, t("storeEditor.save"), name);
}

interface ProductFields {
  name: string;
  sku: string;
  image?: Parameters<FileChooser["setFiles"]>[0];
}

export async function addProduct(phone: Phone, t: Translate, { name, sku, image }: ProductFields) {
  await openCatalogue(phone, t, "products");
  await getButton(phone, t("products.list.add")).click();
  await fillField(phone, t("products.name"), name);
  await fillField(phone, t("products.sku"), sku);
  if (image) {
    await phone.pickFile(getButton(phone, t("products.image.gallery")), image);
    await expect(getButton(phone, t("products.image.remove"))).toBeVisible();
  }
  await saveAndReturnToManage(phone, t, t("products.save"), name);
}

interface WorkerFields {
  name: string;
  email: string;
  zoneName?: string;
}

/** The worker's password is `PASSWORD`. */
export async function addWorker(
  phone: Phone,
  t: Translate,
  { name, email, zoneName }: WorkerFields,
) {
  await openCatalogue(phone, t, "users");
  await getButton(phone, t("users.list.add")).click();
  await fillField(phone, t("users.name"), name);
  await fillField(phone, t("users.email"), email);
  if (zoneName) await selectOption(phone, t("users.zone"), zoneName);
  await phone.page.getByRole("radio", { name: t("users.accessMethods.password.label") }).click();
  await fillField(phone, t("users.initialPassword.label"), PASSWORD);
  await saveAndReturnToManage(phone, t, t("users.save"), name);
}
