import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../ui/stylesheets/theme';

/** The distance from each screen edge to the Reader's text and controls. */
export const useReaderInsets = () => {
  const insets = useSafeAreaInsets();
  const side = Math.max(insets.left, insets.right, spacing.lg) + spacing.xs;
  return {
    side,
    top: Math.max(insets.top + spacing.sm, spacing.xl),
    bottom: Math.max(insets.bottom + spacing.xs, spacing.lg),
  };
};
