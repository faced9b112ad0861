import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface ColumnsProps {
  columnCount: number;
  children: ReactNode;
}

/** A non-virtualised grid of equal-width cells. A child with `grow` fills the height of its row. */
export function Columns({ columnCount, children }: ColumnsProps): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (child) =>
        child === null ? null : (
          // The percentage is rounded down, so that pixel rounding never wraps the last column.
          <View className="p-1" style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
            {child}
          </View>
        ),
      )}
    </View>
  );
}
