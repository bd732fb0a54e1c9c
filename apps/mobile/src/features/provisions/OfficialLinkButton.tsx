import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useOpenUrl } from '../../runtime/hooks';
import { Button } from '../../ui';

export function OfficialLinkButton({ url }: { url: string }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Button
      variant="secondary"
      icon="open-in-new"
      label={t`Читати на zakon.rada.gov.ua`}
      onPress={() => openUrl(url)}
    />
  );
}
