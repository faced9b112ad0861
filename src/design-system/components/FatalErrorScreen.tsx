import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { Seal } from './Seal';
import { StateMessage } from './StateMessage';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** An error that replaces the navigator, possibly before the splash screen was hidden. */
export function FatalErrorScreen(props: FatalErrorScreenProps): ReactElement {
  const { t } = useTranslation('common');
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen header={<ScreenHeader title={t('appName')} leading={<Seal />} />}>
      <ScrollContent>
        <StateMessage character="歉" {...props} />
      </ScrollContent>
    </Screen>
  );
}
