import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../constants/theme';

const CIRCLE_SIZE = 32;
/** The height of a one-line `TrickRow`, on which the circle is centred. */
const ROW_HEIGHT = 76;
const CIRCLE_TOP = (ROW_HEIGHT - CIRCLE_SIZE) / 2;

export const styles = StyleSheet.create({
  column: { width: sizes.touchTarget },
  target: { height: ROW_HEIGHT, justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  done: { borderColor: colors.success, backgroundColor: colors.success },
  next: { borderColor: colors.accent },
  later: { borderColor: colors.textPlaceholder },
  goal: { borderColor: colors.primary, backgroundColor: colors.primary },
  reachedGoal: { borderColor: colors.accent, backgroundColor: colors.accent },
  connector: {
    position: 'absolute',
    left: CIRCLE_SIZE / 2 - 1,
    top: CIRCLE_TOP + CIRCLE_SIZE,
    bottom: -(spacing.medium + CIRCLE_TOP),
    width: 2,
    backgroundColor: colors.track,
  },
  doneConnector: { backgroundColor: colors.success },
});
