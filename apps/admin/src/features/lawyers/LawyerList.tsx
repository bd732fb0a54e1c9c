import { formatSpecialisations, getInitials, SPECIALISATION_NAMES } from '@legal-rights/content/lawyers';
import type { LawyerRecord } from '@legal-rights/contracts/admin/lawyers';
import { Avatar, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import {
  CreateButton,
  DataTable,
  Link,
  List,
  SearchInput,
  SelectInput,
  TextInput,
  TopToolbar,
} from 'react-admin';
import { createChoices } from '../../ui/createChoices.ts';
import { Stamp } from '../../ui/Stamp.tsx';
import { PROFILE_FIELD_LABELS, STATUS_LABELS, STATUS_TONES } from './labels.ts';

const Column = DataTable.Col<LawyerRecord>;

const FILTERS = [
  <SearchInput alwaysOn source="name" placeholder="Ім’я або прізвище" />,
  <TextInput alwaysOn source="city" label={PROFILE_FIELD_LABELS.city} sx={{ width: 160 }} />,
  <SelectInput
    alwaysOn
    source="category"
    label={PROFILE_FIELD_LABELS.categories}
    choices={createChoices(SPECIALISATION_NAMES)}
  />,
  <SelectInput alwaysOn source="status" label="Стан" choices={createChoices(STATUS_LABELS)} />,
];

function renderIdentity({ id, fullName, photoUrl }: LawyerRecord): ReactElement {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
      <Avatar
        variant="rounded"
        alt=""
        src={photoUrl ?? undefined}
        sx={{ bgcolor: 'primary.light', color: 'primary.main', fontSize: 16 }}
      >
        {getInitials(fullName)}
      </Avatar>
      <Link to={`/lawyers/${id}`} underline="hover" sx={{ fontWeight: 600 }}>
        {fullName}
      </Link>
    </Stack>
  );
}

export function LawyerList(): ReactElement {
  return (
    <List
      empty={false}
      filters={FILTERS}
      perPage={25}
      sort={{ field: 'createdAt', order: 'DESC' }}
      actions={
        <TopToolbar>
          <CreateButton label="Додати юриста" variant="contained" size="medium" />
        </TopToolbar>
      }
    >
      <DataTable bulkActionButtons={false} rowClick={false}>
        <Column source="fullName" label="Юрист" render={renderIdentity} />
        <Column source="city" label={PROFILE_FIELD_LABELS.city} />
        <Column
          label={PROFILE_FIELD_LABELS.categories}
          render={({ categories }) => formatSpecialisations(categories)}
        />
        <Column source="yearsPractice" label="Стаж" align="right" />
        <Column
          label="Стан"
          render={({ status }) => <Stamp tone={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Stamp>}
        />
      </DataTable>
    </List>
  );
}
