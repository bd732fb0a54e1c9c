import type { Monitoring } from '@legal-rights/mobile/src/device/monitoring';

export const consoleMonitoring: Monitoring = {
  setUserId: (userId) => console.debug('[monitoring] userId', userId),
  reportError: (error) => console.error('[monitoring] error', error),
  reportFailedCall: (failedCall) => console.info('[monitoring] failedCall', JSON.stringify(failedCall)),
};
