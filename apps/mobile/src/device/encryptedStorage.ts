import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { SecretStore } from './secretStore';

const ENCRYPTION_KEY_NAME = 'storage-key-v1';

export interface KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

async function loadEncryptionKey(secretStore: SecretStore): Promise<AESEncryptionKey> {
  const storedKey = await secretStore.readSecret(ENCRYPTION_KEY_NAME);
  if (storedKey !== null) return AESEncryptionKey.import(storedKey, 'hex');
  const encryptionKey = await AESEncryptionKey.generate();
  await secretStore.writeSecret(ENCRYPTION_KEY_NAME, await encryptionKey.encoded('hex'));
  return encryptionKey;
}

/** AsyncStorage whose values are sealed with AES-256-GCM under a key that stays in `secretStore`. */
export async function openEncryptedStorage(secretStore: SecretStore): Promise<KeyValueStorage> {
  const encryptionKey = await loadEncryptionKey(secretStore);
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    async readItem(key) {
      const sealedValue = await AsyncStorage.getItem(key);
      if (sealedValue === null) return null;
      return new TextDecoder().decode(
        await aesDecryptAsync(AESSealedData.fromCombined(sealedValue), encryptionKey),
      );
    },
    async writeItem(key, value) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(value), encryptionKey);
      await AsyncStorage.setItem(key, await sealedData.combined('base64'));
    },
    async removeItems(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
