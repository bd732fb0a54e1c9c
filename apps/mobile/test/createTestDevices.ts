import type { Billing } from '../src/device/billing';
import type { Microphone } from '../src/device/microphone';

export const RECORDING_URI = 'file:///cache/recording.m4a';

export function createTestBilling(): Billing {
  return {
    store: 'apple',
    fetchProducts: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => 'cancelled'),
    listTransactions: jest.fn(async () => []),
    synchronizeTransactions: jest.fn(async () => {}),
    subscribe: jest.fn(() => () => {}),
  };
}

export function createTestMicrophone(): Microphone {
  const recorder = {
    startRecording: jest.fn(async () => RECORDING_URI),
    stopRecording: jest.fn(async () => RECORDING_URI),
    getStatus: jest.fn(() => ({ isRecording: true, durationMs: 5000, level: 0.5 })),
  };
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    useRecorder: () => recorder,
  };
}
