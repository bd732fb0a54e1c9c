import { createDirectorySource } from './directorySource.ts';
import type { LegislationSource } from './legislationSource.ts';
import { createRadaSource } from './radaSource.ts';

/** `location` is the base URL of the Rada API or the path of a legislation directory. */
export function createLegislationSource(location: string): LegislationSource {
  return /^https?:\/\//.test(location)
    ? createRadaSource({ baseUrl: location })
    : createDirectorySource(location);
}
