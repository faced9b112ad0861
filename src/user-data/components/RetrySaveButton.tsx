import { useEffect, type ReactElement } from 'react';

import { Button } from '@/design-system/components/Button';

import { useUserDataStore } from '../hooks';

/** While it is mounted, it replaces the toast of a failed save, which would cover it. */
export function RetrySaveButton({ label }: { label: string }): ReactElement {
  const store = useUserDataStore();

  useEffect(() => {
    store.setState({ isWriteErrorToastHidden: true });
    return () => store.setState({ isWriteErrorToastHidden: false });
  }, [store]);

  return <Button icon="refresh" label={label} onPress={() => store.getState().saveChanges()} />;
}
