import { secureStorage } from "./secureStorage";

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.requireMock("react-native-keychain");
const { readSecret, writeSecret, deleteSecret } = secureStorage;

type ItemOptions = { service: string };

beforeEach(() => {
  const items = new Map<string, { password: string }>();
  keychain.getGenericPassword.mockImplementation(
    async ({ service }: ItemOptions) => items.get(service) ?? false,
  );
  keychain.resetGenericPassword.mockImplementation(async ({ service }: ItemOptions) =>
    items.delete(service),
  );
  keychain.setGenericPassword.mockImplementation(
    async (_account: string, password: string, { service }: ItemOptions) => {
      items.delete(service);
      await new Promise(process.nextTick);
      items.set(service, { password });
      return { service };
    },
  );
});

test("a written secret is read back", async () => {
  await writeSecret("tokens");

  expect(await readSecret()).toBe("tokens");
});

test("a deleted secret reads as null", async () => {
  await writeSecret("tokens");
  await deleteSecret();

  expect(await readSecret()).toBeNull();
});

test("the secret is readable while locked, on this phone only, without biometrics", async () => {
  await writeSecret("tokens");

  expect(keychain.setGenericPassword.mock.lastCall[2]).toEqual({
    service: "vereda.session",
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
  });
});

test("a read during a write never finds the item absent", async () => {
  await writeSecret("old");

  const [, secret] = await Promise.all([writeSecret("new"), readSecret()]);

  expect(secret).toBe("new");
});

test("a failed read rejects instead of reporting no secret", async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(new Error("Interaction is not allowed"));

  await expect(readSecret()).rejects.toThrow("Interaction is not allowed");
});

test("a write that the keychain declines rejects", async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(writeSecret("tokens")).rejects.toThrow("did not store");
});
