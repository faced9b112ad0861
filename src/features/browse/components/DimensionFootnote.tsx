import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getSurname, SURNAMES } from '@/catalog/surnames';
import { getCharacters } from '@/catalog/surnameText';
import { AppText } from '@/design-system/components/AppText';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { BrowseDimension } from '@/routes/dimensions';

const MERGED_COUNTS = SURNAMES.flatMap(({ id, countedWithId }) =>
  countedWithId === null ? [] : { id, countedWithId },
);

export function DimensionFootnote({ dimension }: { dimension: BrowseDimension }): ReactElement {
  const { t } = useTranslation(['browse', 'common']);
  const { script } = useTheme();

  function formatNames(field: 'id' | 'countedWithId'): string {
    return MERGED_COUNTS.map((ids) => getCharacters(getSurname(ids[field]), script)).join(
      t('common:listSeparator'),
    );
  }

  return (
    <AppText variant="caption" color="foregroundSubtle" className="-mt-2 px-1 pb-3">
      {t(`footnote.${dimension}`, {
        names: formatNames('id'),
        parentNames: formatNames('countedWithId'),
      })}
    </AppText>
  );
}
