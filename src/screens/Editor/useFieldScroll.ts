import { useRef, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { spacing } from '../../constants/theme';

/** A section passes `onLayout` to its root view, and the others to its text input. */
export interface FieldScrollProps {
  onLayout: (event: LayoutChangeEvent) => void;
  onFocus: () => void;
  onBlur: () => void;
}

interface FieldScroll {
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls to a section that is about to be mounted. */
  revealOnLayout: (sectionName: string) => void;
  getFieldProps: (sectionName: string) => FieldScrollProps;
}

/**
 * Keeps the whole section of the focused input in view as the keyboard opens. The platforms reveal
 * only the caret, which would leave the message and the notation keys under the keyboard.
 */
export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const layoutsRef = useRef(new Map<string, { y: number; height: number }>());
  const viewportHeightRef = useRef(0);
  const focusedSectionRef = useRef<string>(undefined);
  const requestedSectionRef = useRef<string>(undefined);

  function revealSection(sectionName: string | undefined): void {
    const layout = layoutsRef.current.get(sectionName ?? '');
    if (layout) {
      // The bottom edge is aligned because the message, the keys and usually the caret are there.
      const offset = layout.y + layout.height + spacing.small - viewportHeightRef.current;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset) });
    }
  }

  return {
    scrollRef,
    onViewportLayout: ({ nativeEvent: { layout } }) => {
      viewportHeightRef.current = layout.height;
      revealSection(focusedSectionRef.current);
    },
    revealOnLayout: sectionName => {
      requestedSectionRef.current = sectionName;
    },
    getFieldProps: sectionName => ({
      onLayout: ({ nativeEvent: { layout } }) => {
        layoutsRef.current.set(sectionName, layout);
        if (
          requestedSectionRef.current === sectionName ||
          focusedSectionRef.current === sectionName
        ) {
          requestedSectionRef.current = undefined;
          revealSection(sectionName);
        }
      },
      onFocus: () => {
        focusedSectionRef.current = sectionName;
      },
      onBlur: () => {
        if (focusedSectionRef.current === sectionName) {
          focusedSectionRef.current = undefined;
        }
      },
    }),
  };
}
