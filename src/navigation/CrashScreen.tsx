import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/components/Button';
import { FatalErrorScreen } from '@/design-system/components/FatalErrorScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <FatalErrorScreen title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('crash.action')} onPress={() => resetErrorBoundary()} />
    </FatalErrorScreen>
  );
}
