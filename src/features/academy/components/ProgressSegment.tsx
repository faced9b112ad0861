import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

const STATUS_CLASS_NAMES = {
  correct: 'bg-positive',
  incorrect: 'bg-negative',
  current: 'bg-foregroundSubtle',
  pending: 'bg-outline',
};

export type SegmentStatus = keyof typeof STATUS_CLASS_NAMES;

export const ProgressSegment = memo(function ProgressSegment({
  status,
}: {
  status: SegmentStatus;
}): ReactElement {
  return <View className={clsx('h-1.5 flex-1 rounded-full', STATUS_CLASS_NAMES[status])} />;
});
