import type { ReactElement } from 'react';
import { Edit, useNotify, type EditProps } from 'react-admin';

/** Saves before it reports success. Unlike the default, a failed refresh does not leave the page and its input. */
export function RecordEditor(props: Pick<EditProps, 'title' | 'children'>): ReactElement {
  const notify = useNotify();
  return (
    <Edit
      {...props}
      emptyWhileLoading
      component="div"
      actions={false}
      mutationMode="pessimistic"
      queryOptions={{ onError: (error) => notify(error.message, { type: 'error' }) }}
    />
  );
}
