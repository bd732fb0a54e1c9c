import type { AppServices } from '../../runtime/services';
import { formatSosMessage } from './formatSosMessage';
import { LocationRequest } from './LocationRequest';
import { getDefaultTemplate } from './SosSettingsStore';

/** Shorter than a countdown's, because this flow has no «Надіслати зараз». */
const LOCATION_TIMEOUT_MS = 3000;

/** SOS without storage. The contacts cannot be read, so the user selects the recipients in the composer. */
export async function composeUnaddressedSos(services: AppServices): Promise<void> {
  const request = new LocationRequest(services.location, LOCATION_TIMEOUT_MS);
  await request.completion;
  const text = formatSosMessage(getDefaultTemplate(), request.position.get(), services.getCurrentTime());
  await services.smsComposer.composeMessage([], text).catch(() => services.shareText(text));
}
