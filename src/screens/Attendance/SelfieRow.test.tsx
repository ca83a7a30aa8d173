import { screen } from "@testing-library/react-native";

import { WORKER } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/renderApp";

async function takeSelfie(buttonName: string | RegExp) {
  await pressButton(buttonName);
  await pressButton("Take photo");
  await pressButton("Use photo");
}

async function renderWithSelfie() {
  const app = await renderApp({ user: WORKER, path: "/attendance" });
  await takeSelfie(/Add a selfie/);
  return app;
}

test("a selfie is uploaded with the clock-in", async () => {
  const { server } = await renderWithSelfie();

  await pressButton("Clock in");

  expect(server.state.media).toMatchObject([{ url: server.state.attendanceEvents[0].selfieUrl }]);
});

test("a retake replaces the selfie", async () => {
  const { server, session } = await renderWithSelfie();
  const [firstMediaId] = await session!.storage.photos.listMediaIds();

  await takeSelfie("Retake selfie");
  await pressButton("Clock in");

  expect(server.state.media).toEqual([expect.not.objectContaining({ id: firstMediaId })]);
});

test("a removed selfie never leaves the phone", async () => {
  const { server } = await renderWithSelfie();

  await pressButton(/Selfie added/);
  await pressButton("Remove");
  await pressButton("Clock in");

  expect(server.state.attendanceEvents).toMatchObject([{ selfieUrl: null }]);
  expect(server.state.media).toEqual([]);
});

test("the selfie is skipped when the camera is denied", async () => {
  const device = createFakeDevice();
  device.phone.permissions.camera = "denied";

  await renderApp({ user: WORKER, path: "/attendance", device });

  expect(screen.queryByText("Add a selfie")).toBeNull();
  expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled();
});
