import { StyleSheet, View } from 'react-native';
import { spacing } from '../stylesheets/theme';
import AppText from './AppText';

/** Content under an uppercase label, with an optional `trailing` control beside the label. */
const Section = ({ label, trailing, children, style }) => (
  <View style={[!trailing && styles.spaced, style]}>
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailing}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  spaced: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
});

export default Section;
