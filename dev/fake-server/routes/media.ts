import { createRouter } from "../context";
import { ApiError } from "../errors";
import { createRecordOnce } from "../records";
import { getRow, getVisibleRecord } from "../scoping";

/** Reported for every upload, because images are not decoded. */
export const IMAGE_SIZE = { width: 1200, height: 1600 };

export const mediaRouter = createRouter();

mediaRouter.post("/", async (context) => {
  const { state, caller } = context.var;
  const { id, file } = await context.req.parseBody();
  if (typeof id !== "string" || typeof file !== "object") {
    throw new ApiError(422, "invalid_input", "Expected the multipart fields id and file");
  }
  const content = new Uint8Array(await file.arrayBuffer());
  const media = { id, url: `/media/${id}`, ...IMAGE_SIZE };
  const { status } = createRecordOnce(context, state.media, { id, content }, () => ({
    ...media,
    userId: caller.id,
    content,
  }));
  return context.json(media, status);
});

mediaRouter.get("/:id", (context) => {
  const { media, products } = context.var.state;
  const id = context.req.param("id");
  const isProductImage = products.some((product) => product.imageUrl === context.req.path);
  const { content } = isProductImage ? getRow(media, id) : getVisibleRecord(context, media, id);
  return context.body(content, 200, { "Content-Type": "image/jpeg" });
});
