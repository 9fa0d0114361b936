import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';

/** Shared by published and queued posts, so that one replaces the other without moving. */
export const postStyles = StyleSheet.create({
  header: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: 10 },
  summary: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  footer: { padding: spacing.xs },
});
