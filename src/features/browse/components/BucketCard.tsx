import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBucketLabel, type Bucket } from '@/catalog/buckets';
import { SurnameTileRow } from '@/catalog/components/SurnameTileRow';
import { splitIntoChunks } from '@/catalog/splitIntoChunks';
import { AppText } from '@/design-system/components/AppText';
import { Card } from '@/design-system/components/Card';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { Dimension } from '@/routes/dimensions';
import { useOpenDetail } from '@/routes/useOpenDetail';

import { getPreviewSize, type CardArea } from '../domain/getPreviewSize';

/** Their labels leave no room for the unit of the count. */
const LONG_LABEL_DIMENSIONS: readonly Dimension[] = ['origin', 'compound'];

interface BucketCardProps {
  bucket: Bucket;
  area: CardArea;
}

export function BucketCard({ bucket, area }: BucketCardProps): ReactElement {
  const { dimension, bucketKey, surnames } = bucket;
  const { t, i18n } = useTranslation('catalog');
  const { textScale } = useTheme();
  const navigation = useNavigation();
  const openDetail = useOpenDetail(dimension);
  const hidesUnit = useIsCompact() || LONG_LABEL_DIMENSIONS.includes(dimension);
  const label = formatBucketLabel(i18n, bucket);
  const countText = t('surnameCount', { count: surnames.length });
  const { columnCount, rowCount } = getPreviewSize(surnames, area, textScale);
  const previewRows = splitIntoChunks(surnames.slice(0, columnCount * rowCount), columnCount);

  return (
    <Card className="grow px-3 pb-1">
      <Touchable
        aria-label={`${label}, ${countText}`}
        onPress={() => navigation.navigate('Bucket', { dimension, bucketKey })}
        className="flex-row items-center gap-1 py-2.5 pl-1"
      >
        <AppText
          variant="barTitle"
          color={dimension === 'element' ? surnames[0]?.element : 'foreground'}
          className="flex-1"
        >
          {label}
        </AppText>
        <AppText variant="barCaption" color="foregroundSubtle">
          {hidesUnit ? surnames.length : countText}
        </AppText>
        <Icon name="chevron-forward" size="small" color="foregroundMuted" />
      </Touchable>
      {previewRows.map((rowSurnames, index) => (
        <SurnameTileRow
          key={index}
          surnames={rowSurnames}
          columnCount={columnCount}
          variant="inset"
          onPress={openDetail}
        />
      ))}
    </Card>
  );
}
