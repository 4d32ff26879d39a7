import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view with no background or a transparent one.
  cover: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.01)' },
});
