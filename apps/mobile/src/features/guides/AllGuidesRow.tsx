import { GUIDES } from '@legal-rights/content/guides';
import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SheetRow } from '../../ui';

export function AllGuidesRow(): ReactElement {
  const navigation = useNavigation();
  const guideCount = GUIDES.length;
  return (
    <SheetRow
      icon="format-list-checks"
      title={t`Усі ситуації`}
      description={plural(guideCount, {
        one: '# пам’ятка, працює офлайн',
        few: '# пам’ятки, працюють офлайн',
        other: '# пам’яток, працюють офлайн',
      })}
      onPress={() => navigation.navigate('GuideList')}
    />
  );
}
