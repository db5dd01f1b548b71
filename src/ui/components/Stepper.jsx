import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import layout from '../stylesheets/layout';
import { spacing } from '../stylesheets/theme';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';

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
  const changeValue = nextValue => {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label} ${nextValue}`);
  };
  return (
    <Card style={[layout.row, styles.card]}>
      <View accessible style={layout.fill}>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(caption) && (
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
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
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  value: { minWidth: 30 },
});

export default Stepper;
