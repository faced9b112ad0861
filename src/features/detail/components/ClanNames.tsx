import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import type { ClanName, Surname } from '@/catalog/types';
import { Sheet } from '@/design-system/components/Sheet';
import { useSheetSelection } from '@/design-system/hooks/useSheetSelection';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { Caption } from './Caption';
import { ClanNameChip } from './ClanNameChip';
import { ClanNameExplanation } from './ClanNameExplanation';
import { ParagraphContext, useParagraphContext } from '../ParagraphContext';

const KINDS = ['hall', 'commandery'] as const;

export function ClanNames({ clanNames }: { clanNames: readonly ClanName[] }): ReactElement {
  const { t } = useTranslation('detail');
  const { primaryLanguage, script } = useReadingPreferences();
  const openDetail = useOpenDetail();
  const { ownerId, openTextActions, textActionsLabel } = useParagraphContext();
  const { selection, isOpen, openSheet, closeSheet } = useSheetSelection<ClanName>();

  function formatName({ name }: ClanName): string {
    return primaryLanguage === 'en'
      ? `${getChineseText(name, script)} ${name.en}`
      : getChineseText(name, script);
  }

  function openSharedSurname(surname: Surname): void {
    closeSheet();
    openDetail(surname);
  }

  return (
    <>
      {KINDS.filter((kind) => clanNames.some((clanName) => clanName.kind === kind)).map((kind) => (
        <View key={kind} className="gap-1">
          <Caption formatMessage={(lng) => t(`clan.${kind}Hint`, { lng })} />
          <View className="flex-row flex-wrap gap-x-2">
            {clanNames
              .filter((clanName) => clanName.kind === kind)
              .map((clanName) => (
                <ClanNameChip
                  key={clanName.name.hans}
                  label={formatName(clanName)}
                  clanName={clanName}
                  onPress={openSheet}
                />
              ))}
          </View>
        </View>
      ))}
      {selection && (
        <Sheet title={formatName(selection)} isOpen={isOpen} onClose={closeSheet}>
          <ParagraphContext value={{ ownerId, openTextActions, textActionsLabel }}>
            <ClanNameExplanation clanName={selection} onOpenSurname={openSharedSurname} />
          </ParagraphContext>
        </Sheet>
      )}
    </>
  );
}
