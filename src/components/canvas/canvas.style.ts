import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  touchArea: { flex: 1 },
  scene: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  svg: { position: 'absolute' },
});
