import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/design-system/components/Touchable';

const FLIP_DURATION_MS = 280;
const PERSPECTIVE = 1600;

interface FlashcardFaceProps {
  side: 'front' | 'back';
  isVisible: boolean;
  /** Defaults to the text of `children`. */
  label?: string;
  onPress: () => void;
  children: ReactNode;
}

export function FlashcardFace({
  side,
  isVisible,
  label,
  onPress,
  children,
}: FlashcardFaceProps): ReactElement {
  const hiddenAngle = side === 'front' ? 180 : -180;
  const targetAngle = isVisible ? 0 : hiddenAngle;
  const angle = useDerivedValue(() => withTiming(targetAngle, { duration: FLIP_DURATION_MS }));
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(angle.value) < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.value}deg` }],
  }));

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[isVisible ? styles.visible : styles.hidden, rotationStyle]}
    >
      <Touchable
        aria-label={label}
        tabIndex={isVisible ? 0 : -1}
        onPress={onPress}
        className="grow items-center justify-center gap-4 rounded-lg border border-outlineStrong bg-card p-5"
      >
        {children}
      </Touchable>
    </Animated.View>
  );
}

// Only the visible face takes part in layout, so it determines the height of the card.
const styles = StyleSheet.create({
  visible: { flexGrow: 1 },
  hidden: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
