import { useState, type ReactElement } from 'react';

import type { LicenceText } from '@/catalog/types';
import { ActionRow } from '@/design-system/components/ActionRow';
import { AppText } from '@/design-system/components/AppText';
import { Sheet } from '@/design-system/components/Sheet';

export function LicenceTextRow({ name, paragraphs }: LicenceText): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow label={name} onPress={() => setIsOpen(true)} />
      <Sheet title={name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {paragraphs.map((paragraph, index) => (
          <AppText
            key={index}
            variant="label"
            color="foregroundMuted"
            accessibilityLanguage="en"
            className="px-1"
          >
            {paragraph}
          </AppText>
        ))}
      </Sheet>
    </>
  );
}
