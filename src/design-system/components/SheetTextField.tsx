import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { useTextInputProps } from '../hooks/useTextInputProps';
import { SCREEN_PADDING } from '../tokens/layout';

/** The field takes the focus after the sheet has opened, so that the two movements do not overlap. */
const FOCUS_DELAY_MS = 400;

const styles = StyleSheet.create({ input: { minHeight: 52, paddingHorizontal: SCREEN_PADDING } });

interface SheetTextFieldProps {
  label: string;
  placeholder: string;
  initialText: string;
  errorMessage: string | null;
  counter: ReactNode;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** A focused single-line field that keeps its `Sheet` above the keyboard. */
export function SheetTextField({
  label,
  placeholder,
  initialText,
  errorMessage,
  counter,
  onChangeText,
  onSubmit,
}: SheetTextFieldProps): ReactElement {
  const { style, ...themedProps } = useTextInputProps();
  // A value passed through the sheet's portal arrives one render late, which ends IME composition.
  const [text, setText] = useState(initialText);
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-3 px-1">
        <AppText variant="label" color="foregroundMuted" className="shrink">
          {label}
        </AppText>
        {counter}
      </View>
      <View
        className={clsx(
          'rounded-md border bg-card',
          errorMessage === null ? 'border-outlineStrong' : 'border-negative',
        )}
      >
        <BottomSheetTextInput
          ref={inputRef}
          aria-label={label}
          placeholder={placeholder}
          value={text}
          onChangeText={changeText}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          style={[style, styles.input]}
          {...themedProps}
        />
      </View>
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}
