import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/**
 * Copies large data to the UI thread once. Data that a worklet captures directly is copied twice,
 * and again whenever anything else that the worklet captures changes.
 *
 * The copy is `null` until the caller has mounted. Readers must mount in the same commit: the first
 * run of a worklet is on the JS thread, and would otherwise copy the data back.
 */
export function useSharedCopy<Value>(value: Value): SharedValue<Value | null> {
  const sharedCopy = useSharedValue<Value | null>(null);
  useEffect(() => sharedCopy.set(value), [sharedCopy, value]);
  return sharedCopy;
}
