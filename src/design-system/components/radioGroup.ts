import type { ReactNode } from 'react';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** True when the user typed `label`, which then renders in the system font. */
  isUserText?: boolean;
}

export interface RadioGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
