import { StyleSheet } from 'react-native';
import { sizes, spacing } from './theme';

const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** The screen margin, and a centred column on tablets. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
});

export default layout;
