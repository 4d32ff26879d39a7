// The library's own mock renders a closed modal's children, and the real one needs native layout.
import { useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

export const BottomSheetScrollView = ScrollView;

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
