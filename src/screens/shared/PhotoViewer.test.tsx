import { screen } from "@testing-library/react-native";

import { buildMedia } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderComponent } from "@test/renderComponent";

import { PhotoViewer } from "./PhotoViewer";

const PHOTO_URLS = [buildMedia().url, buildMedia().url, buildMedia().url];

function renderViewer(props = {}) {
  return renderComponent(
    <PhotoViewer title="Shelf" photoUrls={PHOTO_URLS} onClose={jest.fn()} {...props} />,
  );
}

test("paging stops at the last photo", async () => {
  await renderViewer({ initialIndex: 1 });

  await pressButton("Next photo");

  expect(screen.getByText("Photo 3 of 3")).toBeVisible();
  expect(screen.getByRole("button", { name: "Next photo" })).toBeDisabled();
});

test("Remove is offered only with a handler", async () => {
  await renderViewer();

  expect(screen.queryByRole("button", { name: "Remove" })).toBeNull();
});

test("Remove reports the photo on screen", async () => {
  const onRemove = jest.fn();
  await renderViewer({ onRemove });

  await pressButton("Next photo");
  await pressButton("Remove");

  expect(onRemove).toHaveBeenCalledWith(PHOTO_URLS[1]);
});

test("a declined confirmation removes nothing", async () => {
  const onRemove = jest.fn();
  const { device } = await renderViewer({ onRemove });
  device.phone.confirmationAnswer = false;

  await pressButton("Remove");

  expect(onRemove).not.toHaveBeenCalled();
});
