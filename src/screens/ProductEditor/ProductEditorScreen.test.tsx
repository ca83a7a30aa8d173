import { screen } from "@testing-library/react-native";

import { buildProduct } from "@test/factories";
import { fillFields } from "@test/fillForm";
import { pressButton } from "@test/pressButton";
import { renderAdminScreen } from "@test/renderAdminScreen";
import { createTestServer } from "@test/testServer";

async function renderNewProduct(server = createTestServer()) {
  const { device } = await renderAdminScreen("products/new", { server });
  device.phone.pickedImage = device.createImage(4000, 3000);
  await fillFields({ "Product name": "Cola", SKU: "001" });
  return { server, device };
}

test("an image from the gallery is resized, uploaded and saved with the product", async () => {
  const { server, device } = await renderNewProduct();

  await pressButton("Gallery");
  await pressButton("Save product");

  expect(device.images.resizeImage).toHaveBeenCalledWith(device.phone.pickedImage, 1600);
  expect(server.state.products).toMatchObject([
    { name: "Cola", sku: "001", imageUrl: server.state.media[0]?.url },
  ]);
});

test("a photo from the camera is saved with the product", async () => {
  const { server } = await renderNewProduct();

  await pressButton("Camera");
  await pressButton("Take photo");
  await pressButton("Use photo");
  await pressButton("Save product");

  expect(server.state.products).toMatchObject([{ imageUrl: server.state.media[0]?.url }]);
});

test("a removed image is not uploaded", async () => {
  const { server } = await renderNewProduct();
  await pressButton("Gallery");

  await pressButton("Remove image");
  await pressButton("Save product");

  expect(server.state.media).toEqual([]);
  expect(server.state.products).toMatchObject([{ imageUrl: null }]);
});

test("a stored image can be removed", async () => {
  const product = buildProduct({ imageUrl: "/media/5b0c7c1e-8f1d-4c55-9a59-0d6f5a3e2b10" });
  const server = createTestServer({ products: [product] });
  await renderAdminScreen(`products/${product.id}`, { server });

  await pressButton("Remove image");
  await pressButton("Save product");

  expect(server.state.products).toMatchObject([{ imageUrl: null }]);
});

test("a failed upload saves no product", async () => {
  const { server } = await renderNewProduct();
  server.failRequests("POST /media", 503);
  await pressButton("Gallery");

  await pressButton("Save product");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
  expect(server.state.products).toEqual([]);
});

test("saving again after a duplicate SKU stores the image once", async () => {
  const { server } = await renderNewProduct(
    createTestServer({ products: [buildProduct({ sku: "001" })] }),
  );
  await pressButton("Gallery");
  await pressButton("Save product");
  expect(screen.getByRole("alert")).toHaveTextContent("Another product has this SKU.");

  await fillFields({ SKU: "002" });
  await pressButton("Save product");

  expect(server.state.products).toHaveLength(2);
  expect(server.state.media).toHaveLength(1);
});

test("an unreadable image is reported", async () => {
  const { device } = await renderNewProduct();
  device.images.resizeImage.mockRejectedValueOnce(new Error("Could not decode the image"));

  await pressButton("Gallery");

  expect(screen.getByText("That image could not be opened")).toBeOnTheScreen();
});
