import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuideLayout } from './components/GuideLayout';
import { WidgetGallery } from './components/WidgetGallery';
import { WidgetInstructions } from './components/WidgetInstructions';

export function WidgetGuideScreen(): ReactElement {
  const { t } = useTranslation('systemGuides');
  return (
    <GuideLayout
      title={t('widgets.title')}
      subtitle={t('widgets.subtitle')}
      firstColumn={<WidgetGallery />}
      secondColumn={<WidgetInstructions />}
    />
  );
}
