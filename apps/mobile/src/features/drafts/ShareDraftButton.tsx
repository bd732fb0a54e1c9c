import { DOCX_MEDIA_TYPE, type DraftRequest, type DraftResponse } from '@legal-rights/contracts/drafts';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { ApiResult } from '../../api/apiResult';
import { useRequest } from '../../api/useRequest';
import { useRuntime } from '../../runtime/hooks';
import { Banner, Button } from '../../ui';

export function ShareDraftButton(request: DraftRequest): ReactElement {
  const { api, services, notice } = useRuntime();
  const { runRequest, isPending, errorMessage } = useRequest();

  async function shareDraft(): Promise<ApiResult<DraftResponse>> {
    // Sent without a token, so the server cannot link the form to an account.
    const result = await api.requestPublic<DraftResponse>('POST /drafts/docx', { json: request });
    try {
      if (result.ok) await services.fileSharer.shareFile({ ...result.data, mediaType: DOCX_MEDIA_TYPE });
    } catch (error) {
      services.monitoring.reportError(error);
      notice.set(t`Не вдалося передати файл. Перевірте, чи є на телефоні вільне місце, і спробуйте ще раз.`);
    }
    return result;
  }

  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button
        icon="export-variant"
        label={t`Зберегти чи надіслати DOCX`}
        isLoading={isPending}
        onPress={() => runRequest(shareDraft)}
      />
    </>
  );
}
