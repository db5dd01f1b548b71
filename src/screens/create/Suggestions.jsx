import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Chip from '../../ui/components/Chip';
import layout from '../../ui/stylesheets/layout';
import { sizes, spacing } from '../../ui/stylesheets/theme';
import { getSuggestions } from '../../utils/ideas';

/** Ideas for a hero of `age`: a row that scrolls to the screen's edges, or wraps on a tablet. */
const Suggestions = ({ age, isDisabled, onSelect }) => {
  const { width } = useWindowDimensions();
  const chips = getSuggestions(age).map(suggestion => (
    <Chip
      key={suggestion}
      label={suggestion}
      accessibilityHint="Adds this to your idea"
      isDisabled={isDisabled}
      onPress={() => onSelect(suggestion)}
    />
  ));
  if (width > sizes.maxContentWidth) {
    return <View style={layout.wrappingRow}>{chips}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.xl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});

export default Suggestions;
