import { readFileSync } from "node:fs";
import path from "node:path";

import type { Form, Product, Survey, User } from "@/api/generated";
import forms from "@dev/demo-data/forms.json";
import logins from "@dev/demo-data/logins.json";
import organisation from "@dev/demo-data/organisation.json";
import products from "@dev/demo-data/products.json";
import schedules from "@dev/demo-data/schedules.json";
import stores from "@dev/demo-data/stores.json";
import surveys from "@dev/demo-data/surveys.json";
import users from "@dev/demo-data/users.json";
import zones from "@dev/demo-data/zones.json";

import { createFakeServer, type FakeServer } from "../FakeServer";
import { IMAGE_SIZE } from "../routes/media";
import type { StoredMedia } from "../state";
import { addHistory } from "./history";

const IMAGE_DIRECTORY = path.join(__dirname, "../../demo-data/product-images");

function loadProductImage({ imageUrl, sku, orgId }: Product): StoredMedia[] {
  if (!imageUrl) return [];
  const content = new Uint8Array(readFileSync(path.join(IMAGE_DIRECTORY, `${sku}.png`)));
  // Everyone may read a product image, so its uploader is irrelevant.
  return [{ id: path.basename(imageUrl), url: imageUrl, userId: orgId, content, ...IMAGE_SIZE }];
}

/** Returns a server with the demo organisation and its history up to the current time. */
export function createDemoServer(): FakeServer {
  const server = createFakeServer({
    organisation,
    password: logins[0]?.password ?? "",
    users: users as User[],
    zones,
    stores,
    products,
    forms: forms as Form[],
    surveys: surveys as Survey[],
    schedules,
    media: products.flatMap(loadProductImage),
  });
  addHistory(
    server.state,
    logins.map((login) => login.email),
  );
  return server;
}
