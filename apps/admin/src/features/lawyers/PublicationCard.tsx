import { ADVOCATE_REGISTER_URL } from '@legal-rights/content/lawyers';
import { lawyerVerificationSchema, type LawyerRecord } from '@legal-rights/contracts/admin/lawyers';
import { LAWYER_SHARE_PATH } from '@legal-rights/contracts/lawyers';
import { Button, Divider, Link, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { Options } from 'ky';
import type { ReactElement } from 'react';
import { Link as RouteLink, TextInput, useNotify, useRefresh } from 'react-admin';
import { sendRequest } from '../../api/sendRequest.ts';
import { formatDateTime } from '../../i18n/formats.ts';
import { FolderCard } from '../../ui/FolderCard.tsx';
import { SchemaForm } from '../../ui/SchemaForm.tsx';
import { Stamp } from '../../ui/Stamp.tsx';
import { STATUS_LABELS } from './labels.ts';

export function PublicationCard({
  lawyer: { id, status, verification },
}: {
  lawyer: LawyerRecord;
}): ReactElement {
  const notify = useNotify();
  const refresh = useRefresh();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ path, ...options }: Options & { path: string }) =>
      sendRequest(`lawyers/${id}/${path}`, options),
    onSuccess: () => refresh(),
    onError: (error) => notify(error.message, { type: 'error' }),
  });
  const isHidden = status === 'hidden';

  return (
    <FolderCard label={STATUS_LABELS[status]} tone={status === 'listed' ? 'primary' : 'warning'}>
      {verification ? (
        <>
          <div>
            <Typography sx={{ fontWeight: 600 }}>Свідоцтво № {verification.certificateNumber}</Typography>
            <Typography variant="body2">Перевірка: {verification.operatorName}</Typography>
            <Stamp>{formatDateTime(verification.verifiedAt)}</Stamp>
          </div>
          <Button
            variant="outlined"
            disabled={isPending}
            onClick={() => mutate({ path: 'verification', method: 'DELETE' })}
          >
            Скасувати перевірку
          </Button>
        </>
      ) : (
        <SchemaForm
          schema={lawyerVerificationSchema}
          onSubmit={(values: object) => mutate({ path: 'verification', method: 'PUT', json: values })}
        >
          <Typography variant="body2" sx={{ mb: 1 }}>
            Знайдіть юриста в{' '}
            <Link href={ADVOCATE_REGISTER_URL} target="_blank">
              Єдиному реєстрі адвокатів
            </Link>{' '}
            і переконайтеся, що його право на адвокатську діяльність не зупинено й не припинено.
          </Typography>
          <TextInput source="certificateNumber" label="Номер свідоцтва" />
          <Button fullWidth type="submit" variant="contained" disabled={isPending}>
            Підтвердити перевірку
          </Button>
        </SchemaForm>
      )}
      <Button
        variant="outlined"
        disabled={isPending}
        onClick={() => mutate({ path: 'visibility', method: 'PUT', json: { active: isHidden } })}
      >
        {isHidden ? 'Відновити профіль' : 'Приховати профіль'}
      </Button>
      <Divider />
      {status === 'listed' && (
        <Link href={`${LAWYER_SHARE_PATH}/${id}`} target="_blank">
          Публічна сторінка
        </Link>
      )}
      <RouteLink to={`/audit?filter=${encodeURIComponent(JSON.stringify({ resourceId: id }))}`}>
        Історія змін
      </RouteLink>
    </FolderCard>
  );
}
