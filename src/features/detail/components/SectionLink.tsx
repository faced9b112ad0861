import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { Touchable } from '@/design-system/components/Touchable';

import type { SectionName } from '../domain/sections';

interface SectionLinkProps {
  name: SectionName;
  label: string;
  isActive: boolean;
  onSelect: (name: SectionName) => void;
}

export const SectionLink = memo(function SectionLink({
  name,
  label,
  isActive,
  onSelect,
}: SectionLinkProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => onSelect(name)}
      className="grow items-center px-2.5"
    >
      <View
        className={clsx(
          'grow justify-center border-b-2',
          isActive ? 'border-accent' : 'border-background',
        )}
      >
        <AppText
          variant={isActive ? 'labelStrong' : 'label'}
          color={isActive ? 'accent' : 'foregroundMuted'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
});
