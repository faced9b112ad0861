import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SectionName } from '../domain/sections';

const SCROLL_MARGIN = 12;
/** A section becomes active when its top is within this distance of the top of the viewport. */
const ACTIVATION_DISTANCE = 80;

export interface SectionScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  activeSection: SectionName;
  registerSection: (name: SectionName, view: View | null) => void;
  measureSections: () => void;
  updateActiveSection: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToSection: (name: SectionName) => void;
}

export function useSectionScroll(sections: readonly SectionName[]): SectionScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewsRef = useRef(new Map<SectionName, View | null>());
  const offsetsRef = useRef(new Map<SectionName, number>());
  const [activeSection, setActiveSection] = useState<SectionName>('origins');
  const isMotionReduced = useReducedMotion();
  const registerSection = useCallback(
    (name: SectionName, view: View | null) => void viewsRef.current.set(name, view),
    [],
  );

  return {
    scrollViewRef,
    activeSection,
    registerSection,
    measureSections: () =>
      viewsRef.current.forEach((view, name) =>
        view?.measure((_x, y) => offsetsRef.current.set(name, y)),
      ),
    updateActiveSection: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
      const threshold = isAtEnd ? Infinity : contentOffset.y + ACTIVATION_DISTANCE;
      const passedSections = sections.filter(
        (name) => (offsetsRef.current.get(name) ?? 0) <= threshold,
      );
      setActiveSection(passedSections.at(-1) ?? 'origins');
    },
    scrollToSection: (name) =>
      viewsRef.current
        .get(name)
        ?.measure((_x, y) =>
          scrollViewRef.current?.scrollTo({ y: y - SCROLL_MARGIN, animated: !isMotionReduced }),
        ),
  };
}
