import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { Button, Column } from '../../ui';
import { PageListStore } from './PageListStore';

export const AddPageButtons = observer(function AddPageButtons(): ReactElement {
  const navigation = useNavigation();
  const pageList = useStore(PageListStore);
  const isFirstPage = pageList.pages.length === 0;
  const isImporting = pageList.isImporting.get();
  return (
    <Column gap="xs">
      <Button
        icon="camera-outline"
        variant={isFirstPage ? 'primary' : 'secondary'}
        label={isFirstPage ? t`Сфотографувати` : t`Сфотографувати ще`}
        isDisabled={isImporting}
        onPress={() => navigation.navigate('DocumentCamera')}
      />
      <Button
        icon="image-outline"
        variant="text"
        label={t`Вибрати з галереї`}
        isLoading={isImporting}
        onPress={() => pageList.pickPages()}
      />
    </Column>
  );
});
