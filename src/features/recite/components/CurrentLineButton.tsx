import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/design-system/components/Button';

import type { AutoScroller } from '../createAutoScroller';

export function CurrentLineButton({ scroller }: { scroller: AutoScroller }): ReactElement | null {
  const { t } = useTranslation('recite');
  const isFollowing = useStore(scroller.store, (state) => state.isFollowing);
  if (isFollowing) return null;
  return (
    <Button
      icon="locate-outline"
      label={t('currentLine')}
      onPress={scroller.followCurrentLine}
      className="absolute bottom-3 self-center"
    />
  );
}
