import { StyleSheet, View } from 'react-native';
import layout from '../stylesheets/layout';
import { colors, radii, sizes, spacing } from '../stylesheets/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A choice of one of `options` (`{value, label}`). `label` names the group for screen readers. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  isDisabled,
  style,
}) => (
  <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={isSelected}
          isDisabled={isDisabled}
          isRepeatable
          onPress={() => onChange(option.value)}
          style={[
            layout.centered,
            styles.segment,
            isSelected && styles.selected,
          ]}
        >
          <AppText
            variant="smallStrong"
            color={isSelected ? 'textOnLight' : 'text'}
          >
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, borderRadius: radii.pill },
  selected: { backgroundColor: colors.light },
});

export default SegmentedControl;
