import { flushPendingWork } from "@test/advanceTime";
import { SUPERVISOR, WORKER } from "@test/factories";
import { createFakeDevice } from "@test/fakeDevice";
import { takeConsoleMessages } from "@test/setup/consoleMessages";
import { createTestServices, restartSession, signInUser, startSession } from "@test/startSession";

describe("signing in", () => {
  test("loads the user and the organisation", async () => {
    const { session } = await startSession();

    expect(session.profileState.getState()).toMatchObject({
      user: { name: "Ana Torres" },
      organisation: { timezone: "America/Mexico_City" },
    });
  });

  test("keeps the tokens out of ordinary storage", async () => {
    const { device } = await startSession();

    const { accessToken, refreshToken } = JSON.parse(device.phone.secret);
    const storedText = [...device.phone.keyValues.values()].join();
    expect(storedText).not.toContain(accessToken);
    expect(storedText).not.toContain(refreshToken);
  });

  test("stores nothing when the profile cannot be loaded", async () => {
    const { server, device, services } = createTestServices();
    server.failRequests("GET /organisation", 503);

    await expect(signInUser(services, WORKER)).rejects.toMatchObject({ status: 503 });

    expect(device.phone.secret).toBeNull();
    expect(device.phone.keyValues.size).toBe(0);
  });
});

describe("restoring", () => {
  test("works in airplane mode", async () => {
    const { device } = await startSession();
    device.setAirplaneMode(true);

    const { session } = await restartSession(device);

    expect(session.profileState.getState().user.name).toBe("Ana Torres");
  });

  test("uses the most recent profile", async () => {
    const { device, session } = await startSession();
    session.profileState.setState({ user: { ...WORKER, name: "Ana Vega" } });
    await flushPendingWork();
    device.setAirplaneMode(true);

    const restarted = await restartSession(device);

    expect(restarted.session.profileState.getState().user.name).toBe("Ana Vega");
  });

  test("gives concurrent callers the same session", async () => {
    const { device } = await startSession();
    const { sessionManager } = createTestServices({ device: device.restart() }).services;

    const [first, second] = await Promise.all([
      sessionManager.restoreSession(),
      sessionManager.restoreSession(),
    ]);

    expect(first).not.toBeNull();
    expect(second).toBe(first);
  });

  test("deletes a keychain item left by an earlier installation", async () => {
    const { device } = await startSession();
    device.phone.keyValues.clear();

    const { session } = await restartSession(device);

    expect(session).toBeNull();
    expect(device.phone.secret).toBeNull();
  });

  test("starts signed out when a leftover keychain item cannot be deleted", async () => {
    const device = createFakeDevice();
    device.secureStorage.deleteSecret.mockRejectedValueOnce(new Error("Locked"));

    const session = await createTestServices({ device }).services.sessionManager.restoreSession();

    expect(session).toBeNull();
    expect(takeConsoleMessages()).toEqual([expect.stringContaining("Locked")]);
  });

  test("can be repeated after a storage error", async () => {
    const device = (await startSession()).device.restart();
    const { sessionManager } = createTestServices({ device }).services;
    device.keyValueStorage.getItem.mockRejectedValueOnce(new Error("I/O error"));
    await expect(sessionManager.restoreSession()).rejects.toThrow("I/O error");

    const session = await sessionManager.restoreSession();

    await expect(session.api.getCurrentUser()).resolves.toMatchObject({ status: 200 });
  });
});

describe("signing out", () => {
  test("deletes the tokens in airplane mode", async () => {
    const { device, services } = await startSession();
    device.setAirplaneMode(true);

    await services.sessionManager.signOut();

    expect(device.phone.secret).toBeNull();
  });

  test("lasts across a restart", async () => {
    const { device, services } = await startSession();
    await services.sessionManager.signOut();

    const { session } = await restartSession(device);

    expect(session).toBeNull();
  });

  test("is not reported as an expiry", async () => {
    const { sessionManager } = (await startSession()).services;

    await sessionManager.signOut();

    expect(sessionManager.state.getState()).toMatchObject({ session: null, expired: false });
  });

  test("a pending request is not repeated as the next user", async () => {
    const { server, services, session } = await startSession();
    const resumeRequests = server.suspendRequests("GET /users");
    const pendingRequest = session.api.listUsers();
    await flushPendingWork();
    await services.sessionManager.signOut();
    await signInUser(services, SUPERVISOR);

    resumeRequests();

    await expect(pendingRequest).rejects.toMatchObject({ code: "invalid_token" });
    expect(server.getRequests("GET /users")).toMatchObject([{ status: 401 }]);
  });
});

test("a session that the server revoked is closed as expired", async () => {
  const { server, services, session } = await startSession();
  server.revokeSessions();

  await expect(session.api.getCurrentUser()).rejects.toThrow();
  await flushPendingWork();

  expect(services.sessionManager.state.getState()).toMatchObject({ session: null, expired: true });
});
