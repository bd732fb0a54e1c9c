import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { openEncryptedStorage } from './encryptedStorage';
import { expoSecretStore } from './expoSecretStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'device-only',
}));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { generate: async () => ({ encoded: async () => 'new-key' }) },
}));

beforeEach(() => jest.resetAllMocks());

it('stores a new key for this device only', async () => {
  getItemAsync.mockResolvedValue(null);
  await openEncryptedStorage(expoSecretStore);
  expect(setItemAsync).toHaveBeenCalledWith('storage-key-v1', 'new-key', {
    keychainAccessible: 'device-only',
  });
});

it('does not replace the key when the keychain is locked', async () => {
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(openEncryptedStorage(expoSecretStore)).rejects.toThrow('not allowed');
  expect(setItemAsync).not.toHaveBeenCalled();
});
