import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BottomBarButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
  isActive?: boolean;
}

export function BottomBarButton({
  icon,
  label,
  isActive = false,
  ...pressableProps
}: BottomBarButtonProps): ReactElement {
  const color = isActive ? 'accent' : 'foregroundMuted';
  return (
    <Touchable
      aria-label={label}
      className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
      {...pressableProps}
    >
      <Icon name={icon} size="large" color={color} />
      <AppText variant="tabLabel" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
