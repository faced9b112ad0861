import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Another app's icon in an illustration of the Home Screen. */
export function IconPlaceholder(): ReactElement {
  return <View className="h-12 w-12 rounded-md bg-outlineStrong opacity-50" />;
}
