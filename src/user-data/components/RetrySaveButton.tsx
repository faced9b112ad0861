import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';
import { FieldError } from '@/design-system/components/FieldError';

import { useUserDataStore } from '../hooks';

/** While it is mounted, it replaces the toast of a failed save, which would cover it. */
export function RetrySaveButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslation('common');
  const store = useUserDataStore();
  const {
    mutate,
    isPending,
    data: isSaved,
  } = useMutation({
    mutationFn: () => store.getState().saveChanges(),
  });

  useEffect(() => {
    store.setState({ isWriteErrorToastHidden: true });
    return () => store.setState({ isWriteErrorToastHidden: false });
  }, [store]);

  return (
    <>
      {isSaved === false && <FieldError message={t('storage.writeFailed')} />}
      <Button icon="refresh" label={label} isBusy={isPending} onPress={() => mutate()} />
    </>
  );
}
