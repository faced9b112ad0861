import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASS_NAME = 'rounded-md border border-outline bg-card';

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return <View className={clsx(CARD_CLASS_NAME, className)} {...viewProps} />;
}
