import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '../../ui';
import { useStartSos } from './useStartSos';

export function SosButton(): ReactElement {
  return <Button variant="danger" label={t`SOS`} onPress={useStartSos()} />;
}
