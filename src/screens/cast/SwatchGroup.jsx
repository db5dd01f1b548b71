import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../ui/components/AppText';
import Icon from '../../ui/components/Icon';
import Section from '../../ui/components/Section';
import Touchable from '../../ui/components/Touchable';
import layout from '../../ui/stylesheets/layout';
import { colors, radii, sizes, spacing } from '../../ui/stylesheets/theme';

const FIELD_LABELS = {
  skinTone: 'Skin tone',
  hairStyle: 'Hair',
  hairColor: 'Hair colour',
  outfit: 'Outfit',
  outfitColor: 'Outfit colour',
  species: 'Animal',
  coatColor: 'Colour',
};
const PREVIEW_SIZE = 64;
// At the default text size.
const CAPTION_WIDTH = 71;
const MAX_CAPTION_SCALE = 1.6;

const formatValue = value =>
  value === 't_shirt'
    ? 'T-shirt'
    : value[0].toUpperCase() + value.slice(1).replaceAll('_', ' ');

const Swatch = ({ choice, groupLabel, isSelected, ...touchableProps }) => {
  const { fontScale } = useWindowDimensions();
  const { value, color, previewUrl } = choice;
  const size = previewUrl ? PREVIEW_SIZE : sizes.touchTarget;
  return (
    <Touchable
      role="radio"
      aria-label={`${groupLabel}: ${formatValue(value)}`}
      aria-checked={isSelected}
      isRepeatable
      style={styles.swatch}
      {...touchableProps}
    >
      <View
        style={[
          styles.ring,
          { width: size, height: size },
          isSelected && styles.selectedRing,
        ]}
      >
        <View style={[styles.circle, color && { backgroundColor: color }]}>
          {Boolean(previewUrl) && (
            <Image source={{ uri: previewUrl }} style={layout.fill} />
          )}
        </View>
        {isSelected && (
          <View style={[layout.centered, styles.badge]}>
            <Icon name="checkmark" size={13} color="textOnLight" />
          </View>
        )}
      </View>
      {Boolean(previewUrl) && (
        <AppText
          variant="small"
          color={isSelected ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          style={[
            styles.caption,
            {
              minWidth: CAPTION_WIDTH * Math.min(MAX_CAPTION_SCALE, fontScale),
            },
          ]}
        >
          {formatValue(value)}
        </AppText>
      )}
    </Touchable>
  );
};

/** The `choices` of one appearance field, each a colour or a small portrait. */
const SwatchGroup = ({ fieldName, choices, value, isDisabled, onChange }) => {
  const label = FIELD_LABELS[fieldName];
  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {choices.map(choice => (
          <Swatch
            key={choice.value}
            choice={choice}
            groupLabel={label}
            isSelected={choice.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  swatch: { alignItems: 'center' },
  ring: {
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedRing: { borderColor: colors.light },
  circle: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.light,
  },
  caption: { textAlign: 'center', fontSize: 13 },
});

export default SwatchGroup;
