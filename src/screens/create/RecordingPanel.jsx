import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MAX_RECORDING_DURATION_MS } from '../../config/stories';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import IconButton from '../../ui/components/IconButton';
import layout from '../../ui/stylesheets/layout';
import { colors, radii, spacing } from '../../ui/stylesheets/theme';
import { formatDuration } from '../../utils/format';

const BAR_COUNT = 30;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 56;
const WARNING_DURATION_MS = 10_000;
const TRANSCRIBING_MESSAGE = 'Writing down your idea…';

const formatTime = durationMs => formatDuration(Math.floor(durationMs / 1000));

const LevelMeter = ({ levels, isMuted }) => (
  <View aria-hidden style={[styles.meter, isMuted && styles.muted]}>
    {Array.from({ length: BAR_COUNT }, (_, index) => (
      <View
        key={index}
        testID="level-bar"
        style={[
          styles.bar,
          index < levels.length && styles.activeBar,
          {
            height: Math.max(BAR_WIDTH, (levels[index] ?? 0) * MAX_BAR_HEIGHT),
          },
        ]}
      />
    ))}
  </View>
);

/** Replaces the idea's field while `dictation` records or transcribes. */
const RecordingPanel = ({ dictation }) => {
  const { subscribeToProgress } = dictation;
  const isTranscribing = dictation.status === 'transcribing';
  // Kept here, so that ten samples a second do not render the whole form.
  const [{ durationMs, levels }, setProgress] = useState({
    durationMs: 0,
    levels: [],
  });

  useEffect(
    () =>
      subscribeToProgress(sample =>
        setProgress(previous => ({
          durationMs: sample.durationMs,
          levels: [...previous.levels, sample.level].slice(-BAR_COUNT),
        })),
      ),
    [subscribeToProgress],
  );

  // Nothing is announced while recording, because the microphone would pick it up.
  useAnnouncement(isTranscribing && TRANSCRIBING_MESSAGE);

  const isNearLimit =
    MAX_RECORDING_DURATION_MS - durationMs <= WARNING_DURATION_MS;
  return (
    <View style={styles.panel} onMagicTap={dictation.finish}>
      <LevelMeter levels={levels} isMuted={isTranscribing} />
      {isTranscribing ? (
        <View style={[layout.row, styles.controls, styles.centered]}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText color="textSecondary" style={styles.message}>
            {TRANSCRIBING_MESSAGE}
          </AppText>
        </View>
      ) : (
        <View style={[layout.row, styles.controls]}>
          <IconButton
            icon="trash-outline"
            label="Discard recording"
            onPress={dictation.cancel}
          />
          <View accessible style={styles.status}>
            <AppText variant="smallStrong">Listening</AppText>
            <AppText
              variant="small"
              color={isNearLimit ? 'accent' : 'textSecondary'}
            >
              {formatTime(durationMs)} of{' '}
              {formatTime(MAX_RECORDING_DURATION_MS)}
            </AppText>
          </View>
          <Button
            label="Done"
            icon="stop"
            variant="light"
            isSmall
            onPress={dictation.finish}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    minHeight: 149,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.input,
  },
  meter: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  muted: { opacity: 0.4 },
  bar: {
    width: BAR_WIDTH,
    borderRadius: BAR_WIDTH / 2,
    backgroundColor: colors.controlBorder,
  },
  activeBar: { backgroundColor: colors.accent },
  controls: { minHeight: 44, flexWrap: 'wrap' },
  status: { flexGrow: 1 },
  centered: { flexWrap: 'nowrap', justifyContent: 'center' },
  message: { flexShrink: 1 },
});

export default RecordingPanel;
