import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatBucketLabel, listBucketSurnames } from '@/catalog/buckets';
import { LayoutButton } from '@/catalog/components/LayoutButton';
import { SurnameList } from '@/catalog/components/SurnameList';
import { Button } from '@/design-system/components/Button';
import { Screen } from '@/design-system/components/Screen';
import { ScreenHeader } from '@/design-system/components/ScreenHeader';
import { ScrollContent } from '@/design-system/components/ScrollContent';
import { StateMessage } from '@/design-system/components/StateMessage';
import { useTheme } from '@/design-system/theme/ThemeContext';
import type { ScreenProps } from '@/routes/params';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { useSettingControl } from '@/user-data/hooks';
import type { SurnameLayout } from '@/user-data/settings';

export function BucketScreen({
  route: { params },
  navigation,
}: ScreenProps<'Bucket'>): ReactElement {
  const { t, i18n } = useTranslation(['browse', 'catalog']);
  const { script } = useTheme();
  const openDetail = useOpenDetail(params.dimension);
  const layoutControl = useSettingControl('browseLayout');
  // The list mounts after the first frame, so that the screen transition does not wait for it.
  const deferredLayout = useDeferredValue<SurnameLayout | null>(layoutControl.value, null);
  const surnames = listBucketSurnames(params, script);
  const surnameCount = surnames.length;

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatBucketLabel(i18n, params)}
          subtitle={`${t(`catalog:dimension.${params.dimension}`)} · ${t('catalog:surnameCount', { count: surnameCount })}`}
          actions={surnameCount > 0 && <LayoutButton {...layoutControl} />}
        />
      }
    >
      {surnameCount > 0 && deferredLayout !== null && (
        <SurnameList
          sections={[{ surnames }]}
          layout={deferredLayout}
          initialSurnameId={params.surnameId}
          onPress={openDetail}
        />
      )}
      {surnameCount === 0 && (
        <ScrollContent>
          <StateMessage character="空" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button
              label={t('emptyAction')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Browse' })}
            />
          </StateMessage>
        </ScrollContent>
      )}
    </Screen>
  );
}
