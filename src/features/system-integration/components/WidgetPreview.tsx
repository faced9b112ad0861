import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Button } from '@/design-system/components/Button';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useShowToast } from '@/design-system/toast/ToastContext';
import { useServices } from '@/platform/ServicesContext';
import type { WidgetName } from '@/platform/widgetTypes';

import { FixedTextScale } from './FixedTextScale';
import { WidgetPreviewContent } from './WidgetPreviewContent';
import { getWidgetTokens } from '../domain/widgetColors';
import { useWidgetContent } from '../hooks/useWidgetContent';

interface WidgetPreviewProps {
  name: WidgetName;
  isWide?: boolean;
}

/** A widget with today's content, its description, and an Add button where the system has one. */
export function WidgetPreview({ name, isWide = false }: WidgetPreviewProps): ReactElement {
  const { t } = useTranslation(['systemGuides', 'widgets']);
  const { colors } = useTheme();
  const requestPin = useServices().widgets?.requestPin;
  const showToast = useShowToast();
  const content = useWidgetContent(name);
  const tokens = getWidgetTokens(name);

  async function addWidget(): Promise<void> {
    const isRequested = await requestPin?.(name).catch(() => false);
    if (!isRequested) showToast({ message: t('widgets.addFailed') });
  }

  return (
    <View className="grow gap-2">
      <View
        className={clsx('rounded-lg border border-outline p-3.5', isWide ? 'min-h-32' : 'min-h-44')}
        style={{ backgroundColor: colors[tokens.background] }}
      >
        <FixedTextScale>
          {content && <WidgetPreviewContent content={content} tokens={tokens} />}
        </FixedTextScale>
      </View>
      <AppText variant="caption" color="foregroundSubtle" className="grow px-1">
        {t(`widgets:${name}.description`)}
      </AppText>
      {requestPin && (
        <Button
          variant="secondary"
          icon="add"
          label={t('widgets.add')}
          aria-label={t('widgets.addLabel', { title: t(`widgets:${name}.title`) })}
          onPress={addWidget}
        />
      )}
    </View>
  );
}
