import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { ChipGroup } from '@/design-system/components/ChipGroup';
import type { RadioGroupProps } from '@/design-system/components/radioGroup';

/** A labelled chip group that starts with Any, whose value is `null`. */
export function OptionalChoice<Value>({
  options,
  ...groupProps
}: RadioGroupProps<Value | null>): ReactElement {
  const { t } = useTranslation('naming');
  return (
    <View className="gap-0.5">
      <AppText variant="labelStrong">{groupProps.label}</AppText>
      <ChipGroup options={[{ value: null, label: t('any') }, ...options]} {...groupProps} />
    </View>
  );
}
