import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../tokens/colors';

const BUTTON_VARIANTS = {
  primary: { className: 'min-h-12 bg-foreground px-6', color: 'card' },
  secondary: {
    className: 'min-h-12 border border-outlineStrong bg-card px-5',
    color: 'foreground',
  },
  destructive: { className: 'min-h-12 bg-negative px-6', color: 'card' },
  text: { className: 'px-2', color: 'accent' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        variantClassName,
        className,
      )}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText variant="button" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
