import { StyleSheet } from 'react-native';

export const RING_SIZE = 78;

export const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its right edge, and the arc has to start at the top.
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  count: { fontSize: 18 },
});
