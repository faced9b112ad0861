import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READING_COLUMN_WIDTH, SCREEN_PADDING } from '../tokens/layout';

/** A bar at the bottom of a screen, extended under the home indicator. */
export function BottomBar({ className, ...viewProps }: ViewProps): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="items-center border-t border-outline bg-card"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <View
        className={clsx('w-full', className)}
        style={{ maxWidth: READING_COLUMN_WIDTH + 2 * SCREEN_PADDING }}
        {...viewProps}
      />
    </View>
  );
}
