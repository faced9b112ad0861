import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform/ServicesContext';

import { useDeferredTask } from './useDeferredTask';
import { useWidgetSource } from './useWidgetSource';

export function useWidgetSync(): void {
  const { t } = useTranslation('systemIntegration');
  const { widgets } = useServices();
  const source = useWidgetSource();
  const updateWidgets = useCallback(async () => widgets?.updateWidgets(source), [widgets, source]);
  useDeferredTask(updateWidgets, t('widgetUpdateFailed'));
}
