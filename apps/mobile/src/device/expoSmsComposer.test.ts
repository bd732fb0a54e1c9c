import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Platform } from 'react-native';
import { expoSmsComposer } from './expoSmsComposer';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const PHONES = ['+380990000011', '+48512345678'];

beforeEach(() => jest.resetAllMocks());

it.each(Platform.select({ ios: ['sent', 'cancelled'], android: ['unknown'] }))(
  'opens one message to all phones and returns %s',
  async (result) => {
    isAvailableAsync.mockResolvedValue(true);
    sendSMSAsync.mockResolvedValue({ result });

    expect(await expoSmsComposer.composeMessage(PHONES, 'SOS')).toBe(result);
    expect(sendSMSAsync.mock.calls).toEqual([[PHONES, 'SOS']]);
  },
);

it('rejects without opening the composer on a device without SMS', async () => {
  isAvailableAsync.mockResolvedValue(false);

  await expect(expoSmsComposer.composeMessage(PHONES, 'SOS')).rejects.toThrow('unavailable');
  expect(sendSMSAsync).not.toHaveBeenCalled();
});
