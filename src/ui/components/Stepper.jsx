import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import layout from '../stylesheets/layout';
import { spacing } from '../stylesheets/theme';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';

// With less width than this for the label, at the default text size, the buttons wrap below it.
const MIN_LABEL_WIDTH = 88;

/** A card that steps the integer `value` between `min` and `max`, with a `caption` under its label. */
const Stepper = ({
  label,
  caption,
  value,
  min,
  max,
  onChange,
  isDisabled = false,
}) => {
  const { fontScale } = useWindowDimensions();
  const changeValue = nextValue => {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label} ${nextValue}`);
  };
  return (
    <Card style={[layout.row, styles.card]}>
      <View
        accessible
        style={[layout.fill, { minWidth: MIN_LABEL_WIDTH * fontScale }]}
      >
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(caption) && (
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <View style={layout.row}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          isRepeatable
          isDisabled={isDisabled || value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <AppText
          aria-label={`${label} ${value}`}
          variant="heading"
          isCentered
          style={styles.value}
        >
          {value}
        </AppText>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          isRepeatable
          isDisabled={isDisabled || value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  value: { minWidth: 30 },
});

export default Stepper;
