import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';
import { FatalErrorScreen } from '@/design-system/components/FatalErrorScreen';

import { NewerVersionError } from '../persistence/loadUserData';

interface LoadFailureProps {
  error: Error;
  onRetry: () => void;
  onContinue: () => void;
}

export function LoadFailure({ error, onRetry, onContinue }: LoadFailureProps): ReactElement {
  const { t } = useTranslation('common');
  const isNewerVersion = error instanceof NewerVersionError;
  return (
    <FatalErrorScreen
      title={t('storage.loadFailedTitle')}
      message={t(isNewerVersion ? 'storage.newerVersion' : 'storage.readError')}
    >
      {!isNewerVersion && <Button label={t('retry')} icon="refresh" onPress={onRetry} />}
      <Button variant="secondary" label={t('storage.continueWithoutSaving')} onPress={onContinue} />
    </FatalErrorScreen>
  );
}
