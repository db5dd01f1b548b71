import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/components/AppText';
import Card from '../../ui/components/Card';
import Touchable from '../../ui/components/Touchable';
import layout from '../../ui/stylesheets/layout';
import { colors, sizes, spacing } from '../../ui/stylesheets/theme';

const SPEEDS = [0.8, 1, 1.2];

/** A three-stop slider. Its labels are radio buttons, which screen readers use in its place. */
const SpeedCard = ({ speed, isDisabled, onChange }) => (
  <Card style={styles.card}>
    <View aria-hidden>
      <Slider
        testID="speed-slider"
        value={SPEEDS.indexOf(speed)}
        minimumValue={0}
        maximumValue={SPEEDS.length - 1}
        step={1}
        tapToSeek
        disabled={isDisabled}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.controlBorder}
        thumbSize={28}
        thumbTintColor={colors.light}
        style={styles.slider}
        onSlidingComplete={index => onChange(SPEEDS[Math.round(index)])}
      />
    </View>
    <View role="radiogroup" aria-label="Narration speed" style={styles.labels}>
      {SPEEDS.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === speed}
          isDisabled={isDisabled}
          style={[layout.centered, styles.label]}
          onPress={() => onChange(option)}
        >
          <AppText
            variant={option === speed ? 'smallStrong' : 'small'}
            color={option === speed ? 'text' : 'textSecondary'}
          >
            {`${option}×`}
          </AppText>
        </Touchable>
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.sm,
    paddingBottom: 0,
    paddingHorizontal: spacing.md,
  },
  slider: { height: sizes.touchTarget, marginHorizontal: spacing.md },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
  label: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});

export default SpeedCard;
