import { useState, type ReactElement, type ReactNode } from 'react';

import type { IconName } from '@/design-system/components/Icon';
import { IconButton } from '@/design-system/components/IconButton';
import { Sheet } from '@/design-system/components/Sheet';
import type { ColorName } from '@/design-system/tokens/colors';

interface SheetButtonProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  children: (closeSheet: () => void) => ReactNode;
}

export function SheetButton({ icon, color, title, children }: SheetButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <IconButton icon={icon} color={color} label={title} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}
