import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameTiles } from '@/catalog/components/SurnameTiles';
import { getSurname } from '@/catalog/surnames';
import type { ClanName, Surname } from '@/catalog/types';
import { AppText } from '@/design-system/components/AppText';
import { Overline } from '@/design-system/components/Overline';

import { EntryText } from './EntryText';
import { ParagraphView } from './ParagraphView';
import { localizeMessage } from '../domain/paragraphs';

interface ClanNameExplanationProps {
  clanName: ClanName;
  onOpenSurname: (surname: Surname) => void;
}

export function ClanNameExplanation({
  clanName,
  onOpenSurname,
}: ClanNameExplanationProps): ReactElement {
  const { t } = useTranslation(['detail', 'provinces']);
  const { kind, note, isNamedAfterCommandery, province, sharedSurnameIds } = clanName;
  const explanationKey = kind === 'hall' && isNamedAfterCommandery ? 'commanderyHall' : kind;

  return (
    <>
      <View className="gap-2 px-1 pb-2">
        {note ? (
          <EntryText text={note} />
        ) : (
          <ParagraphView text={localizeMessage((lng) => t(`clan.${explanationKey}`, { lng }))}>
            <AppText>{t(`clan.${explanationKey}`)}</AppText>
          </ParagraphView>
        )}
        {province && (
          <AppText variant="label" color="foregroundMuted">
            {t('clan.seat', { province: t(`provinces:${province}`) })}
          </AppText>
        )}
        {sharedSurnameIds.length === 0 && (
          <AppText variant="label" color="foregroundSubtle">
            {t('clan.notShared')}
          </AppText>
        )}
      </View>
      {sharedSurnameIds.length > 0 && (
        <>
          <Overline title={t('clan.sharedWith')} />
          <SurnameTiles surnames={sharedSurnameIds.map(getSurname)} onPress={onOpenSurname} />
        </>
      )}
    </>
  );
}
