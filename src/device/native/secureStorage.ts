import { Mutex } from "async-mutex";
import * as Keychain from "react-native-keychain";

import type { SecureStorage } from "../storage";

const ITEM_OPTIONS = { service: "vereda.session" };
const ACCOUNT_NAME = "session";

/** An iOS write deletes the item and then adds it, so a concurrent read could find none. */
const mutex = new Mutex();

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await mutex.runExclusive(() => Keychain.getGenericPassword(ITEM_OPTIONS));
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    const result = await mutex.runExclusive(() =>
      Keychain.setGenericPassword(ACCOUNT_NAME, secret, {
        ...ITEM_OPTIONS,
        // The background task reads the item while the phone is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    );
    if (!result) throw new Error(`The keychain did not store the item ${ITEM_OPTIONS.service}`);
  },

  async deleteSecret() {
    await mutex.runExclusive(() => Keychain.resetGenericPassword(ITEM_OPTIONS));
  },
};
