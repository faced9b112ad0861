import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tag } from './Tag';
import { Touchable } from './Touchable';

interface FeatureCardProps extends PressableProps {
  title: string;
  tagLabel: string;
  footerText: string;
  children: ReactNode;
}

/** The dark card that carries the main action of a tab. The caller sets its padding. */
export function FeatureCard({
  title,
  tagLabel,
  footerText,
  className,
  children,
  ...pressableProps
}: FeatureCardProps): ReactElement {
  return (
    <Touchable
      className={clsx('justify-between gap-3 rounded-lg bg-feature', className)}
      {...pressableProps}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="overline" color="onFeatureAccent">
          {title}
        </AppText>
        <Tag label={tagLabel} color="onFeatureMuted" outlineColor="featureOutline" />
      </View>
      {children}
      <View className="flex-row items-center gap-3 border-t border-featureOutline pt-3">
        <AppText variant="label" color="onFeatureMuted" className="flex-1">
          {footerText}
        </AppText>
        <Icon name="arrow-forward" size="small" color="onFeatureMuted" />
      </View>
    </Touchable>
  );
}
