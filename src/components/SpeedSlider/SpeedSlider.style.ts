import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';

export const styles = StyleSheet.create({
  // The caption overlaps the empty upper part of the slider's touch target.
  caption: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: -8,
    paddingHorizontal: 2,
  },
  value: { fontSize: 15 },
  // The library styles only a wrapper. Stretching gives Android's thin SeekBar the wrapper's height.
  slider: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'stretch' },
});
