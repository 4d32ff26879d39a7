import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';

export const JUGGLER_BADGE_SIZE = 18;

export const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  touchArea: { flex: 1 },
  scene: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  overlay: { position: 'absolute', left: 0, top: 0 },
  // Without `overflow`, iOS draws the border into a bitmap, which blurs when it is scaled.
  floorRing: { borderWidth: 2, borderRadius: radii.pill, overflow: 'hidden' },
  badge: {
    width: JUGGLER_BADGE_SIZE,
    height: JUGGLER_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.canvasControl,
  },
  badgeText: { fontSize: 11, lineHeight: 14 },
});
