import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import { Overline } from '@/design-system/components/Overline';
import { RowGroup } from '@/design-system/components/RowGroup';
import { SwitchRow } from '@/design-system/components/SwitchRow';

import type { ReciteController } from '../createReciteController';
import { RangeEditor } from './RangeEditor';
import { TEXT_VISIBILITIES } from '../domain/lines';
import { createRange } from '../domain/sequence';

export function MemoriseOptions({ controller }: { controller: ReciteController }): ReactElement {
  const { t } = useTranslation('recite', { keyPrefix: 'memorise' });
  const { lineNumber, visibility, revealedLineNumbers, hasRepeatPause, range } = useStore(
    controller.store,
  );

  return (
    <>
      <View className="gap-1">
        <Overline title={t('text')} />
        <ChipGroup
          label={t('text')}
          options={TEXT_VISIBILITIES.map((value) => ({ value, label: t(`visibility.${value}`) }))}
          value={visibility}
          onChange={controller.setVisibility}
        />
        <AppText variant="caption" color="foregroundSubtle" className="px-1">
          {t('revealHint')}
        </AppText>
      </View>
      {revealedLineNumbers.length > 0 && (
        <Button
          variant="secondary"
          icon="eye-off-outline"
          label={t('hideAgain')}
          onPress={() => controller.setVisibility(visibility)}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon="chatbubble-ellipses-outline"
          tint="teal"
          label={t('repeatPause')}
          description={t('repeatPauseHint')}
          value={hasRepeatPause}
          onChange={(value) => controller.setStepOptions({ hasRepeatPause: value })}
        />
        <SwitchRow
          icon="repeat"
          label={t('range')}
          description={range ? t('rangeLines', { ...range }) : t('rangeHint')}
          value={range !== null}
          onChange={(isEnabled) => controller.setRange(isEnabled ? createRange(lineNumber) : null)}
        />
      </RowGroup>
      {range && (
        <RangeEditor
          range={range}
          visibility={visibility}
          revealedLineNumbers={revealedLineNumbers}
          onChange={controller.setRange}
        />
      )}
    </>
  );
}
