import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '../tokens/colors';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  variant?: 'outlined' | 'plain';
}

export function IconButton({
  icon,
  label,
  color = 'foreground',
  variant = 'outlined',
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full',
        variant === 'outlined' && 'border border-outline bg-card',
        className,
      )}
      {...pressableProps}
    >
      <Icon name={icon} color={color} size={variant === 'outlined' ? 'medium' : 'large'} />
    </Touchable>
  );
}
