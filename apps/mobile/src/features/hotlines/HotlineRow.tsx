import { HOTLINES, type HotlineId } from '@legal-rights/content/hotlines';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../runtime/hooks';
import { Icon, SheetRow, Text } from '../../ui';

export function HotlineRow({ hotlineId }: { hotlineId: HotlineId }): ReactElement {
  const openUrl = useOpenUrl();
  const { title, description, phone } = HOTLINES[hotlineId];
  return (
    <SheetRow
      title={title}
      description={description}
      detail={
        <Text variant="mono" color="primary" style={styles.phone}>
          {phone}
        </Text>
      }
      trailing={<Icon name="phone-outline" />}
      onPress={() =>
        openUrl(`tel:${phone.replaceAll(' ', '')}`, t`Не вдалося почати дзвінок. Наберіть ${phone} вручну.`)
      }
    />
  );
}

const styles = StyleSheet.create({ phone: { fontSize: 16 } });
