import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../ui/components/Chip';
import { spacing } from '../../ui/stylesheets/theme';
import { getSuggestions } from '../../utils/ideas';

/** A row of ideas for a hero of `age` that scrolls to the screen's edges. */
const Suggestions = ({ age, isDisabled, onSelect }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.row}
    contentContainerStyle={styles.content}
  >
    {getSuggestions(age).map(suggestion => (
      <Chip
        key={suggestion}
        label={suggestion}
        accessibilityHint="Adds this to your idea"
        isDisabled={isDisabled}
        onPress={() => onSelect(suggestion)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.xl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});

export default Suggestions;
