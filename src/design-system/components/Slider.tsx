import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const THUMB_SIZE = 24;
/** A drag activates after this horizontal distance, so a vertical drag still scrolls. */
const ACTIVATION_DISTANCE = 4;

interface SliderProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called when a drag or tap ends. */
  onChange: (value: number) => void;
  /** Called for each step that a drag crosses. */
  onPreview?: (value: number) => void;
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
  onPreview,
}: SliderProps): ReactElement {
  const [trackWidth, setTrackWidth] = useState(1);
  const dragValue = useSharedValue<number | null>(null);

  function snapToStep(rawValue: number): number {
    'worklet';
    const snappedValue = min + Math.round((rawValue - min) / step) * step;
    return Number(Math.min(max, Math.max(min, snappedValue)).toFixed(4));
  }

  function getValueAt(x: number): number {
    'worklet';
    return snapToStep(min + ((x - THUMB_SIZE / 2) / trackWidth) * (max - min));
  }

  function commitValue(nextValue: number): void {
    onChange(nextValue);
    // Holding dragValue until the next frame stops the thumb from flashing at the previous value.
    requestAnimationFrame(() => dragValue.set(null));
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => {
      const nextValue = getValueAt(x);
      if (nextValue === dragValue.get()) return;
      dragValue.set(nextValue);
      if (onPreview) scheduleOnRN(onPreview, nextValue);
    })
    .onEnd(({ x }) => scheduleOnRN(commitValue, getValueAt(x)));
  const tap = Gesture.Tap().onEnd(({ x }) => scheduleOnRN(commitValue, getValueAt(x)));

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (((dragValue.get() ?? value) - min) / (max - min)) * trackWidth }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onChange(snapToStep(value + (nativeEvent.actionName === 'increment' ? step : -step)));
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        collapsable={false}
        // role="slider" does not set the adjustable trait on iOS, and would override this prop.
        accessibilityRole="adjustable"
        aria-label={label}
        // Native accessibility values are integers, so the range is expressed in steps.
        aria-valuemin={0}
        aria-valuemax={Math.round((max - min) / step)}
        aria-valuenow={Math.round((value - min) / step)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
        className="h-touch justify-center"
      >
        <View className="mx-3 h-1.5 overflow-hidden rounded-full bg-accent">
          <Animated.View style={offsetStyle}>
            <View className="h-1.5 bg-outline" />
          </Animated.View>
        </View>
        <Animated.View style={[{ position: 'absolute' }, offsetStyle]}>
          <View
            className="rounded-full bg-accent"
            style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
