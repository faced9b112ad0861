import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';
import { ChoiceSheet } from '@/design-system/components/ChoiceSheet';
import { Screen } from '@/design-system/components/Screen';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import type { AcademyMode } from '@/routes/academyModes';
import { ROUND_LENGTH } from '@/user-data/records';

import { RoundHeader } from './RoundHeader';
import { useScopeControl } from '../hooks/useScopeControl';

interface ScopeTooSmallProps {
  mode: AcademyMode;
  eligibleCount: number;
}

export function ScopeTooSmall({ mode, eligibleCount }: ScopeTooSmallProps): ReactElement {
  const { t } = useTranslation('academy');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scopeControl = useScopeControl();
  const messageKey = mode === 'chain' || mode === 'origin' ? mode : 'anyMode';

  return (
    <Screen header={<RoundHeader mode={mode} />}>
      <ScrollContent>
        <StateMessage
          character="少"
          title={t('tooSmall.title')}
          message={t(`tooSmall.${messageKey}`, { count: eligibleCount, total: ROUND_LENGTH })}
        >
          <Button label={t('tooSmall.action')} onPress={() => setIsSheetOpen(true)} />
        </StateMessage>
      </ScrollContent>
      <ChoiceSheet {...scopeControl} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
