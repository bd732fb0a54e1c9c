import { matchesCityQuery } from '@legal-rights/contracts/cities';
import { MAX_CITY_LENGTH } from '@legal-rights/contracts/lawyers';
import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useStore } from '../../runtime/hooks';
import { useRefresh } from '../../runtime/useRefresh';
import { TextField } from '../../ui';
import { LawyerStore } from './LawyerStore';
import { OptionDialog } from './OptionDialog';

/** The cities with the most lawyers. Search reaches the others. */
const MAX_OPTION_COUNT = 30;

interface Props {
  selectedValue: string | undefined;
  onSelect: (city: string | undefined) => void;
  onDismiss: () => void;
}

export const CityDialog = observer(function CityDialog(props: Props): ReactElement {
  const store = useStore(LawyerStore);
  const [query, setQuery] = useState('');
  useRefresh(store.refreshCities);
  const cities = new Set([...store.cities.get(), ...store.listCachedLawyers({}).map(({ city }) => city)]);
  const options = [...cities]
    .filter((city) => matchesCityQuery(city, query))
    .slice(0, MAX_OPTION_COUNT)
    .map((city) => ({ value: city, label: city }));
  return (
    <OptionDialog
      {...props}
      title={t`Місто`}
      options={[{ value: undefined, label: t`Уся Україна` }, ...options]}
    >
      <TextField
        label={t`Пошук міста`}
        hint={
          options.length === 0 ? t`Юристів у цьому місті не знайшли. Спробуйте фільтр «Онлайн».` : undefined
        }
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_CITY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => options.length === 1 && props.onSelect(options[0]?.value)}
      />
    </OptionDialog>
  );
});
