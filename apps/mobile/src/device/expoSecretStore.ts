import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { SecretStore } from './secretStore';

const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const expoSecretStore: SecretStore = {
  readSecret: (name) => getItemAsync(name, options),
  writeSecret: (name, value) => setItemAsync(name, value, options),
};
