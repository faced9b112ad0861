import type { ReactElement } from 'react';

import { OptionList } from './OptionList';
import type { RadioGroupProps } from './radioGroup';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export function ChoiceSheet<Value>({
  isOpen,
  onClose,
  onChange,
  ...group
}: RadioGroupProps<Value> & SheetVisibilityProps): ReactElement {
  function selectOption(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet title={group.label} isOpen={isOpen} onClose={onClose}>
      <OptionList {...group} onChange={selectOption} />
    </Sheet>
  );
}
