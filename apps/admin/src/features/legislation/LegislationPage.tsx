import type { LegislationReport } from '@legal-rights/contracts/legislationReport';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Title } from 'react-admin';
import { QueryContent } from '../../api/QueryContent.tsx';
import { FolderCard } from '../../ui/FolderCard.tsx';
import { CardStack } from '../../ui/layouts.tsx';
import { ActTable } from './ActTable.tsx';
import { ChangedProvision } from './ChangedProvision.tsx';

function renderReport({ acts, outdatedContent }: LegislationReport): ReactElement {
  const failedActs = acts.filter((act) => act.lastError);
  const changes = [
    ...Map.groupBy(outdatedContent, ({ provisionId, oldText }) => `${provisionId}\n${oldText}`),
  ];
  return (
    <>
      {failedActs.length > 0 && (
        <FolderCard label={`Невдалі оновлення: ${failedActs.length}`} tone="error">
          <ActTable acts={failedActs} />
        </FolderCard>
      )}
      <FolderCard
        label={`Змінені норми: ${changes.length}`}
        tone={changes.length > 0 ? 'warning' : 'primary'}
      >
        <Typography variant="body2" color="textSecondary">
          {changes.length > 0
            ? 'Ці матеріали написано за попередньою редакцією. Передайте їх розробникам для оновлення.'
            : 'Усі матеріали відповідають завантаженим редакціям.'}
        </Typography>
        {changes.length > 0 && (
          <div>
            {changes.map(([key, contents]) => (
              <ChangedProvision key={key} contents={contents} />
            ))}
          </div>
        )}
      </FolderCard>
      <FolderCard label={`Усі акти: ${acts.length}`}>
        <ActTable acts={acts} />
      </FolderCard>
    </>
  );
}

export function LegislationPage(): ReactElement {
  return (
    <CardStack>
      <Title title="resources.legislation.name" />
      <QueryContent path="legislation">{renderReport}</QueryContent>
    </CardStack>
  );
}
