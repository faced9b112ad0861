import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SectionName } from '../domain/sections';

const SCROLL_MARGIN = 12;
/** A section becomes active when its top is within this distance of the top of the viewport. */
const ACTIVATION_DISTANCE = 80;
/** For this duration after `scrollToSection`, scroll events do not change the active section. */
const SCROLL_ANIMATION_TIMEOUT_MS = 1000;

export interface SectionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  activeSection: SectionName;
  registerSection: (name: SectionName, view: View | null) => void;
  measureSections: () => void;
  updateActiveSection: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToSection: (name: SectionName) => void;
  /** Call it when a drag interrupts the animation of `scrollToSection`. */
  resumeTracking: () => void;
}

export function useSectionScroll(sections: readonly SectionName[]): SectionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewsRef = useRef(new Map<SectionName, View | null>());
  const offsetsRef = useRef(new Map<SectionName, number>());
  const animationEndTimeRef = useRef(0);
  const [activeSection, setActiveSection] = useState<SectionName>('origins');
  const isMotionReduced = useReducedMotion();

  function registerSection(name: SectionName, view: View | null): void {
    viewsRef.current.set(name, view);
  }

  function measureSections(): void {
    viewsRef.current.forEach((view, name) =>
      view?.measure((_x, y) => offsetsRef.current.set(name, y)),
    );
  }

  function scrollToSection(name: SectionName): void {
    // A section near the end cannot reach the top, so the scroll offset would not select it.
    setActiveSection(name);
    animationEndTimeRef.current = Date.now() + SCROLL_ANIMATION_TIMEOUT_MS;
    viewsRef.current
      .get(name)
      ?.measure((_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - SCROLL_MARGIN, animated: !isMotionReduced }),
      );
  }

  function resumeTracking(): void {
    animationEndTimeRef.current = 0;
  }

  function updateActiveSection({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (Date.now() < animationEndTimeRef.current) return;
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const threshold = isAtEnd ? Infinity : contentOffset.y + ACTIVATION_DISTANCE;
    const passedSections = sections.filter(
      (name) => (offsetsRef.current.get(name) ?? Infinity) <= threshold,
    );
    setActiveSection(passedSections.at(-1) ?? 'origins');
  }

  return {
    scrollViewRef,
    activeSection,
    registerSection,
    measureSections,
    updateActiveSection,
    scrollToSection,
    resumeTracking,
  };
}
