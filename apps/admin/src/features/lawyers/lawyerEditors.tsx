import type { LawyerRecord } from '@legal-rights/contracts/admin/lawyers';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Create, WithRecord } from 'react-admin';
import { FolderCard } from '../../ui/FolderCard.tsx';
import { SidebarLayout } from '../../ui/layouts.tsx';
import { RecordEditor } from '../../ui/RecordEditor.tsx';
import { LawyerForm } from './LawyerForm.tsx';
import { PublicationCard } from './PublicationCard.tsx';

export function LawyerCreate(): ReactElement {
  const hint = (
    <FolderCard label="Що далі">
      <Typography variant="body2">
        Збережіть профіль і підтвердьте свідоцтво адвоката. До того часу в застосунку його не видно.
      </Typography>
    </FolderCard>
  );
  return (
    <Create title="Новий юрист" component="div">
      <SidebarLayout sidebar={hint}>
        <LawyerForm />
      </SidebarLayout>
    </Create>
  );
}

export function LawyerEdit(): ReactElement {
  return (
    <RecordEditor>
      <SidebarLayout
        sidebar={<WithRecord<LawyerRecord> render={(lawyer) => <PublicationCard lawyer={lawyer} />} />}
      >
        <LawyerForm />
      </SidebarLayout>
    </RecordEditor>
  );
}
