import { createContext, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';

export type FieldRef = RefObject<ComponentRef<typeof View> | null>;

/** Keeps one field, the tracked one, within the viewport of a scroll view. */
export interface FieldTracker {
  trackField: (fieldRef: FieldRef) => void;
  releaseField: (fieldRef: FieldRef) => void;
  reportResize: (fieldRef: FieldRef) => void;
}

/** Undefined outside a `FormScrollView`. */
export const FieldTrackerContext = createContext<FieldTracker | undefined>(undefined);
