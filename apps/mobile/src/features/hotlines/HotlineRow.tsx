import { HOTLINES, type HotlineId } from '@legal-rights/content/hotlines';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useOpenUrl } from '../../runtime/hooks';
import { Icon, SheetRow } from '../../ui';

export function HotlineRow({ hotlineId }: { hotlineId: HotlineId }): ReactElement {
  const openUrl = useOpenUrl();
  const { title, description, phone } = HOTLINES[hotlineId];
  return (
    <SheetRow
      title={title}
      description={description}
      detail={phone}
      trailing={<Icon name="phone-outline" />}
      onPress={() =>
        openUrl(`tel:${phone.replaceAll(' ', '')}`, t`Не вдалося почати дзвінок. Наберіть ${phone} вручну.`)
      }
    />
  );
}
