import { flushPendingWork } from "@test/advanceTime";
import { SUPERVISOR } from "@test/factories";
import { startSession } from "@test/startSession";

type Context = Awaited<ReturnType<typeof startSession>>;

async function startRegistrar(prepareContext?: (context: Context) => unknown) {
  const context = await startSession({ user: SUPERVISOR });
  prepareContext?.(context);
  context.session.push.start();
  await flushPendingWork();
  return { ...context, getStatus: () => context.session.push.state.getState().status };
}

test("the token is registered with the app's language", async () => {
  const { server, device, getStatus } = await startRegistrar();

  expect(server.state.devices).toEqual([
    { token: device.phone.pushToken, language: "en", userId: SUPERVISOR.id },
  ]);
  expect(getStatus()).toBe("enabled");
});

test("an unchanged registration is not sent again", async () => {
  const { server, device } = await startRegistrar();

  device.setForeground(true);
  await flushPendingWork();

  expect(server.getRequests("POST /devices")).toHaveLength(1);
});

test("a failed registration is retried on entering the foreground", async () => {
  const { server, device, getStatus } = await startRegistrar((context) =>
    context.server.failRequests("POST /devices", 503),
  );
  expect(getStatus()).toBe("unavailable");

  server.clearRules();
  device.setForeground(true);
  await flushPendingWork();

  expect(getStatus()).toBe("enabled");
});

test("a phone that starts offline registers once it connects", async () => {
  const { device, getStatus } = await startRegistrar((context) =>
    context.device.setAirplaneMode(true),
  );

  device.setAirplaneMode(false);
  await flushPendingWork();

  expect(getStatus()).toBe("enabled");
});

test("a rotated token is registered", async () => {
  const { server, device } = await startRegistrar();

  device.rotatePushToken("ExponentPushToken[rotated]");
  await flushPendingWork();

  expect(server.state.devices.at(-1)?.token).toBe("ExponentPushToken[rotated]");
});

test("a language change reaches the server and the channel name", async () => {
  const { server, device, services } = await startRegistrar();

  await services.preferenceManager.updatePreferences({ language: "es" });
  await flushPendingWork();

  expect(server.state.devices).toMatchObject([{ language: "es" }]);
  expect(device.push.createAlertChannel).toHaveBeenLastCalledWith("Alertas de zona");
});

test("the system's prompt is never shown unasked", async () => {
  const { device, getStatus } = await startRegistrar((context) => {
    context.device.phone.permissions.push = "undetermined";
  });

  expect(getStatus()).toBe("undetermined");
  expect(device.push.requestPermission).not.toHaveBeenCalled();
});

test("enabling after a denial opens the system's settings", async () => {
  const { device, session } = await startRegistrar((context) => {
    context.device.phone.permissions.push = "denied";
  });

  await session.push.enablePush();

  expect(device.system.openSettings).toHaveBeenCalledTimes(1);
});

test("signing out succeeds although unregistering the token rejects", async () => {
  const { device, services } = await startRegistrar();
  device.push.unregisterToken.mockRejectedValueOnce(new Error("offline"));

  await services.sessionManager.signOut();

  expect(device.push.unregisterToken).toHaveBeenCalledTimes(1);
  expect(device.phone.secret).toBeNull();
});
