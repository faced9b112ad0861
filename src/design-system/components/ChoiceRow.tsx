import { useState, type ReactElement } from 'react';

import { ActionRow } from './ActionRow';
import { ChoiceSheet } from './ChoiceSheet';
import type { RadioGroupProps } from './radioGroup';
import type { RowContentProps } from './RowContent';

/** A row that shows the selected option and opens the options in a sheet. */
export function ChoiceRow<Value>({
  options,
  value,
  onChange,
  ...content
}: RowContentProps & RadioGroupProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow
        {...content}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        label={content.label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
