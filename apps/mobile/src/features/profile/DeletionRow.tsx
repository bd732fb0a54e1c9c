import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import type { ApiResult } from '../../api/apiResult';
import { useRequest } from '../../api/useRequest';
import { useShowNotice } from '../../runtime/hooks';
import { Banner, Dialog, SheetRow, type IconName } from '../../ui';

interface Props {
  icon: IconName;
  title: string;
  consequences: string;
  warning?: string;
  successNotice: string;
  deleteData: () => Promise<ApiResult<unknown>>;
}

export function DeletionRow({
  icon,
  title,
  consequences,
  warning,
  successNotice,
  deleteData,
}: Props): ReactElement {
  const showNotice = useShowNotice();
  const { runRequest, isPending, errorMessage, clearError } = useRequest();
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog(): void {
    setIsOpen(false);
    clearError();
  }

  function confirmDeletion(): Promise<void> {
    return runRequest(deleteData, () => {
      closeDialog();
      showNotice(successNotice);
    });
  }

  return (
    <>
      <SheetRow isDanger icon={icon} title={title} trailing={null} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t`${title}?`}
          message={consequences}
          errorMessage={errorMessage}
          action={{ label: t`Видалити`, variant: 'danger', isLoading: isPending, onPress: confirmDeletion }}
          onDismiss={closeDialog}
        >
          {warning !== undefined && <Banner tone="caution" message={warning} />}
        </Dialog>
      )}
    </>
  );
}
