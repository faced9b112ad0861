import { useDeferredValue, useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';
import type { Dimension } from '@/routes/dimensions';
import { useUpdateUserData } from '@/user-data/hooks';
import { recordRead } from '@/user-data/reads';
import { setSetting } from '@/user-data/userData';

/** Records the read, and the browse position when the page was opened from a Browse dimension. */
export function useRecordRead(surnameId: number, dimension: Dimension | undefined): void {
  const { createId } = useServices();
  const updateData = useUpdateUserData();
  // The update renders Home and writes to storage, which must not delay the first commit.
  const isFirstCommit = useDeferredValue(false, true);

  useEffect(() => {
    if (isFirstCommit) return;
    void updateData((data, now) => {
      const result = recordRead(data, createId(), surnameId, now);
      if (dimension === undefined || dimension === 'province') return result;
      return setSetting(result, 'browsePosition', { dimension, surnameId }, now);
    });
  }, [isFirstCommit, surnameId, dimension, createId, updateData]);
}
