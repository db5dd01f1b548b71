import Notice from '../../ui/components/Notice';
import { getErrorMessage } from '../../utils/errorMessages';

const PROBLEM_MESSAGES = {
  microphoneDenied:
    "Moonquill can't use the microphone. You can still type your idea.",
  microphoneBlocked:
    'The microphone is off for Moonquill. You can still type your idea.',
  recordingFailed: "We couldn't record that. Try again, or type your idea.",
};

// Sending the same recording again cannot resolve these.
const RECORDING_ERROR_CODES = [
  'no_speech',
  'audio_invalid',
  'audio_too_long',
  'payload_too_large',
];

/** Says why `dictation` produced no text. Renders nothing otherwise. */
const DictationNotice = ({ dictation }) => {
  const { problem, error, openSettings, retry } = dictation;
  if (problem) {
    return (
      <Notice
        icon="mic-off"
        message={PROBLEM_MESSAGES[problem]}
        action={
          problem === 'microphoneBlocked' && {
            label: 'Open Settings',
            onPress: openSettings,
          }
        }
      />
    );
  }
  if (!error) {
    return null;
  }
  return RECORDING_ERROR_CODES.includes(error.code) ? (
    <Notice icon="ear" message={getErrorMessage(error)} />
  ) : (
    <Notice
      tone="danger"
      title="We kept your recording"
      message={getErrorMessage(error)}
      action={{ label: 'Send again', onPress: retry }}
    />
  );
};

export default DictationNotice;
