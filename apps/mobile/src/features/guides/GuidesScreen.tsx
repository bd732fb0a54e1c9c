import { searchGuides } from '@legal-rights/content/guides';
import { MAX_QUESTION_LENGTH } from '@legal-rights/contracts/questions';
import { t } from '@lingui/core/macro';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Column, EmptyState, FolderCard, IconButton, Row, Screen, Sheet, TextField } from '../../ui';
import { HotlinesLinkRow } from '../hotlines/HotlinesLinkRow';
import { GuideCatalog } from './GuideCatalog';
import { GuideRows } from './GuideRows';

const MIN_QUERY_LENGTH = 3;

function SearchResults({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const guides = useMemo(() => searchGuides(query), [query]);
  const resultCount = guides.length;
  if (resultCount === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t`Такої пам’ятки немає`}
        message={t`Спробуйте інше слово або зателефонуйте безоплатному юристові.`}
        action={{ label: t`Показати всі ситуації`, onPress: onClear }}
      />
    );
  }
  return (
    <FolderCard label={t`Знайдено: ${resultCount}`} isPadded={false}>
      <Sheet>
        <GuideRows guides={guides} />
      </Sheet>
    </FolderCard>
  );
}

export function GuidesScreen(): ReactElement {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  return (
    <Screen>
      <Row gap="xs" align="flex-end">
        <Column isFlexible>
          <TextField
            label={t`Пошук ситуації`}
            placeholder={t`Повістка, ДТП, зарплата…`}
            enterKeyHint="search"
            autoCorrect={false}
            maxLength={MAX_QUESTION_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </Column>
        {text !== '' && <IconButton icon="close" label={t`Очистити пошук`} onPress={() => setText('')} />}
      </Row>
      {query.length < MIN_QUERY_LENGTH ? (
        <GuideCatalog />
      ) : (
        <SearchResults query={query} onClear={() => setText('')} />
      )}
      <Sheet>
        <HotlinesLinkRow />
      </Sheet>
    </Screen>
  );
}
