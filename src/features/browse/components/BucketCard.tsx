import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBucketLabel, type Bucket } from '@/catalog/buckets';
import { SurnameTile } from '@/catalog/components/SurnameTile';
import type { Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { Columns } from '@/design-system/components/Columns';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useTheme } from '@/design-system/theme/ThemeContext';

const HORIZONTAL_PADDING = 56;
const MIN_TILE_WIDTHS = { single: 62, compound: 80 };
/** Tile text stops growing at this scale. */
const MAX_TILE_SCALE = 1.3;

interface BucketCardProps {
  bucket: Bucket;
  columnWidth: number;
  onOpenBucket: () => void;
  onOpenSurname: (surname: Surname) => void;
}

export function BucketCard({
  bucket,
  columnWidth,
  onOpenBucket,
  onOpenSurname,
}: BucketCardProps): ReactElement {
  const { t, i18n } = useTranslation('catalog');
  const { textScale } = useTheme();
  const isCompact = useIsCompact();
  const label = formatBucketLabel(i18n, bucket);
  const countText = t('surnameCount', { count: bucket.surnames.length });
  const firstSurname = bucket.surnames[0];
  const tileWidth =
    MIN_TILE_WIDTHS[firstSurname?.isCompound ? 'compound' : 'single'] *
    Math.min(Math.max(textScale, 1), MAX_TILE_SCALE);
  const previewCount = Math.floor((columnWidth - HORIZONTAL_PADDING) / tileWidth);

  return (
    <Card className="grow px-3 pb-3">
      <Touchable
        aria-label={`${label}, ${countText}`}
        onPress={onOpenBucket}
        className="flex-row items-center gap-1 py-2.5 pl-1"
      >
        <AppText
          variant="barTitle"
          color={bucket.dimension === 'element' ? firstSurname?.element : 'foreground'}
          className="flex-1"
        >
          {label}
        </AppText>
        <AppText variant="barCaption" color="foregroundSubtle">
          {isCompact ? bucket.surnames.length : countText}
        </AppText>
        <Icon name="chevron-forward" size="small" color="foregroundMuted" />
      </Touchable>
      <Columns columnCount={previewCount}>
        {bucket.surnames.slice(0, previewCount).map((surname, index) => (
          // The index is the key so that FlashList can recycle the tiles.
          <SurnameTile key={index} isInset surname={surname} onPress={onOpenSurname} />
        ))}
      </Columns>
    </Card>
  );
}
