import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Icon } from '@/design-system/components/Icon';
import { Touchable } from '@/design-system/components/Touchable';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { formatSummary, getSurnameLabel } from '../surnameText';
import { SurnameGlyph } from './SurnameGlyph';
import { SurnameHeading } from './SurnameHeading';
import type { SurnameItemProps } from './surnameItem';

const GLYPH_SIZE = 48;

interface SurnameRowProps extends SurnameItemProps {
  /** Consecutive rows form one card; its first and last rows have the rounded corners. */
  isFirst: boolean;
  isLast: boolean;
  accessibilityHint?: string;
  /** Replaces the summary. `null` omits it. */
  children?: ReactNode;
}

export function SurnameRow({
  surname,
  onPress,
  isFirst,
  isLast,
  accessibilityHint,
  children,
}: SurnameRowProps): ReactElement {
  const { i18n } = useTranslation();
  const preferences = useReadingPreferences();
  const summary = children === undefined ? formatSummary(i18n, surname, preferences) : undefined;
  return (
    <Touchable
      aria-label={getSurnameLabel(surname, preferences.script)}
      accessibilityHint={accessibilityHint ?? summary}
      onPress={() => onPress(surname)}
      className={clsx(
        'flex-row items-center gap-3 border-x border-b border-outline bg-card px-4 py-3',
        isFirst && 'rounded-t-md border-t',
        isLast && 'rounded-b-md',
      )}
    >
      <SurnameGlyph surname={surname} size={GLYPH_SIZE} />
      <View className="flex-1">
        <SurnameHeading surname={surname} />
        {summary === undefined ? (
          children
        ) : (
          <AppText variant="label" color="foregroundMuted">
            {summary}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size="small" color="foregroundMuted" />
    </Touchable>
  );
}
