import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { useIsCompact } from '../hooks/useIsCompact';

interface ActionRowProps extends RowContentProps {
  valueText?: string;
  trailingIcon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function ActionRow({
  valueText,
  description,
  trailingIcon = 'chevron-forward',
  disabled,
  onPress,
  ...content
}: ActionRowProps): ReactElement {
  const isValueBelowLabel = useIsCompact() && valueText !== undefined;
  return (
    <Touchable
      aria-label={valueText === undefined ? content.label : `${content.label}, ${valueText}`}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
    >
      <RowContent
        {...content}
        description={isValueBelowLabel ? [valueText, description].join('\n').trim() : description}
      >
        {valueText !== undefined && !isValueBelowLabel && (
          <AppText variant="label" color="foregroundSubtle" className="max-w-[45%] text-right">
            {valueText}
          </AppText>
        )}
        <Icon name={trailingIcon} size="small" color="foregroundSubtle" />
      </RowContent>
    </Touchable>
  );
}
