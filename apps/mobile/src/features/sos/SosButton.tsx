import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button, MAX_PINNED_FONT_SCALE, MaxFontScaleContext, type ButtonProps } from '../../ui';

export function SosButton(props: Pick<ButtonProps, 'onPress' | 'isLoading'>): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <Button {...props} variant="danger" label={t`SOS`} />
    </MaxFontScaleContext>
  );
}
