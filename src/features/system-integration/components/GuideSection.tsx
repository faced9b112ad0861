import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { RowGroup } from '@/design-system/components/RowGroup';

import { UnavailableNotice } from './UnavailableNotice';

interface GuideSectionProps {
  title: string;
  steps: string[];
  isAvailable: boolean;
  /** The illustration. */
  children: ReactNode;
}

export function GuideSection({
  title,
  steps,
  isAvailable,
  children,
}: GuideSectionProps): ReactElement {
  return (
    <RowGroup title={title}>
      {!isAvailable && <UnavailableNotice />}
      <View className="items-center bg-backgroundMuted p-4">
        <View className="w-full max-w-sm">{children}</View>
      </View>
      <View className="gap-3 p-4">
        {steps.map((step, index) => (
          <View accessible key={step} className="flex-row items-start gap-3">
            <View className="h-6 w-6 items-center justify-center rounded-full bg-accentSoft">
              <AppText variant="barCaption" face="sansBold" color="accent">
                {String(index + 1)}
              </AppText>
            </View>
            <AppText className="flex-1">{step}</AppText>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}
