import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { CARD_CLASS_NAME } from './Card';
import { Touchable } from './Touchable';

export function TouchableCard({ className, ...pressableProps }: PressableProps): ReactElement {
  return <Touchable className={clsx(CARD_CLASS_NAME, className)} {...pressableProps} />;
}
