import { SECOND_MS } from "@/lib/dates";
import { advanceTime } from "@test/advanceTime";
import { PASSWORD } from "@test/factories";
import { createTestServices, startSession } from "@test/startSession";

function createClient() {
  const { server, device, services } = createTestServices();
  return { server, device, api: services.anonymousApi };
}

function buildHtmlResponse(status: number) {
  return new Response("<html>Wi-Fi login</html>", {
    status,
    headers: { "Content-Type": "text/html" },
  });
}

test("sends the phone's time at the moment of the request", async () => {
  const { server, api } = createClient();
  await advanceTime(90 * SECOND_MS);

  await api.getHealth();

  expect(server.getRequests()[0].headers["x-device-time"]).toBe("2026-03-16T15:01:30.000Z");
});

test("rejects with the code, status and details of an API error", async () => {
  const { server, api } = createClient();
  server.failRequests("*", 422, { code: "far_reason_required", details: { radiusM: 150 } });

  await expect(api.getHealth()).rejects.toMatchObject({
    code: "far_reason_required",
    status: 422,
    details: { radiusM: 150 },
  });
});

test.each([
  [403, true],
  [404, true],
  [409, true],
  [422, true],
  [401, false],
  [429, false],
  [500, false],
  [503, false],
] as const)("an API error with status %i has isPermanent %s", async (status, isPermanent) => {
  const { server, api } = createClient();
  server.failRequests("*", status);

  await expect(api.getHealth()).rejects.toMatchObject({ isPermanent });
});

test("reports no connection in airplane mode", async () => {
  const { device, api } = createClient();
  device.setAirplaneMode(true);

  await expect(api.getHealth()).rejects.toMatchObject({
    code: "no_connection",
    isPermanent: false,
  });
});

test("reports no connection after 15 seconds without a reply", async () => {
  const { server, api } = createClient();
  server.suspendRequests("*");
  const onRejected = jest.fn();
  api.getHealth().catch(onRejected);

  await advanceTime(15 * SECOND_MS);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: "no_connection" }));
});

test.each([
  [200, "no_connection", false],
  [403, "no_connection", false],
  [502, "service_unavailable", false],
  [413, "too_large", true],
])("a proxy's page with status %i is %s", async (status, code, isPermanent) => {
  const { server, api } = createClient();
  server.overrideRoute("*", () => buildHtmlResponse(status));

  await expect(api.getHealth()).rejects.toMatchObject({ code, isPermanent });
});

describe("an endpoint without a response body", () => {
  const body = { currentPassword: PASSWORD, newPassword: "another-password" };

  test("accepts 204", async () => {
    const { session } = await startSession();

    await expect(session.api.changePassword({ body })).resolves.toMatchObject({ status: 204 });
  });

  test("does not accept a captive portal's 200", async () => {
    const { server, session } = await startSession();
    server.overrideRoute("*", () => buildHtmlResponse(200));

    await expect(session.api.changePassword({ body })).rejects.toMatchObject({
      code: "no_connection",
    });
  });
});
