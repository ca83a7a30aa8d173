import { flushPendingWork } from "@test/advanceTime";
import { PASSWORD, SUPERVISOR, WORKER } from "@test/factories";
import { createTestServices } from "@test/startSession";
import { API_BASE_URL } from "@test/testServer";

import { createApi, createAuthorizedAdapter } from "./client";
import type { User } from "./generated";
import { storeTokens, TokenManager } from "./TokenManager";

const REFRESH_ROUTE = "POST /auth/refresh";

async function createAuthorizedClient() {
  const { server, device, services } = createTestServices();
  const { anonymousApi } = services;
  const { secureStorage, network } = device;

  async function storeTokensOf({ email }: User) {
    const { data } = await anonymousApi.signIn({ body: { email, password: PASSWORD } });
    await storeTokens(secureStorage, data);
  }

  await storeTokensOf(WORKER);
  const onExpired = jest.fn();
  const tokens = new TokenManager({ secureStorage, anonymousApi, onExpired });
  const api = createApi(API_BASE_URL, createAuthorizedAdapter(network.httpAdapter, tokens));
  return { server, device, api, tokens, onExpired, storeTokensOf };
}

let client: Awaited<ReturnType<typeof createAuthorizedClient>>;

beforeEach(async () => {
  client = await createAuthorizedClient();
});

describe("with an expired access token", () => {
  beforeEach(() => client.server.expireAccessTokens());

  test("refreshes it and repeats the request", async () => {
    const { data } = await client.api.getCurrentUser();

    expect(data.name).toBe("Ana Torres");
  });

  test("concurrent requests share one refresh", async () => {
    const { server, api } = client;

    await Promise.all([api.getCurrentUser(), api.listStores(), api.listZones()]);

    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test("a 401 that arrives after the refresh starts no second one", async () => {
    const { server, api } = client;
    const resumeRequests = server.suspendRequests("GET /stores");
    const slowRequest = api.listStores();
    await api.getCurrentUser();

    resumeRequests();
    await slowRequest;

    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
  });

  test("stores the refreshed token in the keychain", async () => {
    const { server, device, api } = client;

    await api.getCurrentUser();

    expect(server.state.tokens.has(JSON.parse(device.phone.secret).accessToken)).toBe(true);
  });

  test("a 401 from the refresh expires the session", async () => {
    const { server, api, onExpired } = client;
    server.revokeSessions();

    await expect(api.getCurrentUser()).rejects.toMatchObject({ code: "invalid_token" });

    expect(onExpired).toHaveBeenCalledTimes(1);
  });

  describe.each([
    ["a lost reply", () => client.server.dropReplies(REFRESH_ROUTE, { count: 1 })],
    ["a 503", () => client.server.failRequests(REFRESH_ROUTE, 503, { count: 1 })],
    ["a 429", () => client.server.failRequests(REFRESH_ROUTE, 429, { count: 1 })],
    [
      "a proxy's 401",
      () =>
        client.server.overrideRoute(REFRESH_ROUTE, new Response("Wi-Fi login", { status: 401 }), {
          count: 1,
        }),
    ],
    [
      "a keychain write error",
      () => client.device.secureStorage.writeSecret.mockRejectedValueOnce(new Error("Locked")),
    ],
  ])("%s during the refresh", (_name, injectFault) => {
    beforeEach(async () => {
      injectFault();
      await expect(client.api.getCurrentUser()).rejects.toThrow();
    });

    test("does not expire the session", () => {
      expect(client.onExpired).not.toHaveBeenCalled();
    });

    test("does not affect the next request", async () => {
      await expect(client.api.getCurrentUser()).resolves.toMatchObject({ status: 200 });
    });
  });
});

test("a request that gets a second 401 fails without expiring the session", async () => {
  const { server, api, onExpired } = client;
  server.failRequests("GET /stores", 401);

  await expect(api.listStores()).rejects.toMatchObject({ status: 401 });

  expect(server.getRequests("GET /stores")).toHaveLength(2);
  expect(onExpired).not.toHaveBeenCalled();
});

test("a keychain read error does not expire the session", async () => {
  const { device, api, onExpired } = client;
  device.secureStorage.readSecret.mockRejectedValueOnce(new Error("Locked"));

  await expect(api.getCurrentUser()).rejects.toThrow("Locked");

  expect(onExpired).not.toHaveBeenCalled();
});

test("an empty keychain expires the session", async () => {
  const { device, api, onExpired } = client;
  device.phone.secret = null;

  await expect(api.getCurrentUser()).rejects.toMatchObject({ code: "invalid_token" });

  expect(onExpired).toHaveBeenCalledTimes(1);
});

describe("closing", () => {
  beforeEach(() => client.api.getCurrentUser());

  test("revokes the session on the server", async () => {
    await client.tokens.close();
    await flushPendingWork();

    expect(client.server.state.tokens.size).toBe(0);
  });

  test("revokes the session even if the keychain item cannot be deleted", async () => {
    client.device.secureStorage.deleteSecret.mockRejectedValueOnce(new Error("Locked"));

    await expect(client.tokens.close()).rejects.toThrow("Locked");
    await flushPendingWork();

    expect(client.server.state.tokens.size).toBe(0);
  });

  test("prevents a request with a later user's token", async () => {
    const { server, api, tokens, storeTokensOf } = client;
    await tokens.close();
    await storeTokensOf(SUPERVISOR);

    await expect(api.listStores()).rejects.toMatchObject({ code: "invalid_token" });

    expect(server.getRequests("GET /stores")).toEqual([]);
  });

  test("prevents a pending refresh from replacing a later user's tokens", async () => {
    const { server, device, api, tokens, storeTokensOf } = client;
    server.expireAccessTokens();
    server.overrideRoute(REFRESH_ROUTE, async () => {
      await tokens.close();
      await storeTokensOf(SUPERVISOR);
      return { accessToken: "stale-token", refreshToken: "stale-token", user: WORKER };
    });

    await expect(api.listStores()).rejects.toMatchObject({ code: "invalid_token" });

    expect(device.phone.secret).not.toContain("stale-token");
  });
});
