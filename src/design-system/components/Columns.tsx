import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** At exactly 100, Yoga's floating-point sum can exceed the row and wrap the last column. */
const ROW_WIDTH_PERCENT = 99.99;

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
          <View className="p-1" style={{ width: `${ROW_WIDTH_PERCENT / columnCount}%` }}>
            {child}
          </View>
        ),
      )}
    </View>
  );
}
