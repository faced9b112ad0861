import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Overline } from './Overline';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card with a separator between its children. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && <Overline title={title} />}
      <Card className="overflow-hidden">
        {rows.map((row, index) => (
          <View key={row.key} className={clsx('border-outline', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="foregroundSubtle" className="px-1">
          {footnote}
        </AppText>
      )}
    </View>
  );
}
