// The library's own mock renders a closed modal's children, and the real one needs native layout.
import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { FlatList, ScrollView } from 'react-native';

export const BottomSheetFlatList = FlatList;
export const BottomSheetScrollView = ScrollView;

export function BottomSheetModalProvider({ children }: PropsWithChildren) {
  return children;
}

export function BottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<unknown> }>) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
