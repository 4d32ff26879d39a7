import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SpringPressable, type SpringPressableProps } from '../SpringPressable/SpringPressable';
import { styles } from './Card.style';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function PressableCard({ style, ...pressableProps }: SpringPressableProps): ReactElement {
  return <SpringPressable {...pressableProps} style={[styles.card, style]} />;
}
