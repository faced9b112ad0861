import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/design-system/components/AppText';
import { FieldError } from '@/design-system/components/FieldError';
import { useTextInputProps } from '@/design-system/hooks/useTextInputProps';

import type { CriteriaError } from '../domain/criteria';

interface CharacterFieldProps {
  label: string;
  hint: string;
  placeholder: string;
  error: CriteriaError | null;
  value: string;
  onChangeText: (text: string) => void;
}

/** Has no `maxLength` and never rewrites `value`, because either would end IME composition. */
export function CharacterField({
  label,
  hint,
  error,
  ...inputProps
}: CharacterFieldProps): ReactElement {
  const { t } = useTranslation('naming');
  const themedProps = useTextInputProps();
  const [isFocused, setIsFocused] = useState(false);
  // While the field has focus, text without a character may be uncommitted pinyin or zhuyin.
  const visibleError = isFocused && error === 'noCharacter' ? null : error;
  const borderClassName = isFocused ? 'border-foreground' : 'border-outlineStrong';

  return (
    <View className="gap-1.5">
      <AppText variant="labelStrong">{label}</AppText>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={clsx(
          'min-h-touch rounded-sm border bg-background px-3',
          visibleError ? 'border-negative' : borderClassName,
        )}
        {...themedProps}
        {...inputProps}
      />
      {visibleError ? (
        <FieldError message={t(`error.${visibleError}`)} />
      ) : (
        <AppText variant="caption" color="foregroundSubtle">
          {hint}
        </AppText>
      )}
    </View>
  );
}
