import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTextInputProps } from '../hooks/useTextInputProps';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const themedProps = useTextInputProps('button');
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View className="flex-row items-center gap-2 rounded-full border border-outline bg-card pl-3.5">
      <Icon name="search-outline" color="foregroundMuted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-touch min-w-0 flex-1"
        {...themedProps}
        {...inputProps}
      />
      {value === '' ? (
        <View className="w-1" />
      ) : (
        <Touchable
          aria-label={t('clearText')}
          onPress={clearText}
          className="items-center justify-center"
        >
          <Icon name="close-circle" color="foregroundMuted" />
        </Touchable>
      )}
    </View>
  );
}
