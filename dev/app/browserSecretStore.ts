import type { SecretStore } from '@legal-rights/mobile/src/device/secretStore';

/** A browser has no keychain, so the storage key is kept unprotected in localStorage. */
export const browserSecretStore: SecretStore = {
  readSecret: (name) => Promise.resolve(localStorage.getItem(`secrets/${name}`)),
  writeSecret(name, value) {
    localStorage.setItem(`secrets/${name}`, value);
    return Promise.resolve();
  },
};
