import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useToast } from '../../app/contexts/ToastContext';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import ErrorText from '../../ui/components/ErrorText';
import Medallion from '../../ui/components/Medallion';
import Notice from '../../ui/components/Notice';
import Screen from '../../ui/components/Screen';
import TopBar from '../../ui/components/TopBar';
import layout from '../../ui/stylesheets/layout';
import { colors, sizes, spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount, formatDuration } from '../../utils/format';
import CodeInput, { CODE_LENGTH } from './CodeInput';

// In a shorter window the keyboard leaves no room for the icon.
const MIN_HEIGHT_FOR_ICON = 700;

// The server ends a code after this many wrong attempts, and still answers `code_invalid`.
const MAX_ATTEMPTS_PER_CODE = 5;

const CodeScreen = ({ navigation, route }) => {
  const { email, resendTime } = route.params;
  const isWindowShort = useIsWindowShort(MIN_HEIGHT_FOR_ICON);
  const showToast = useToast();
  const codeRequest = useRequestCode();
  const verification = useVerifyCode(email);
  const input = useRef(null);
  const [code, setCode] = useState('');
  const [unlockTime, setUnlockTime] = useState(0);
  const [wrongAttemptCount, setWrongAttemptCount] = useState(0);
  const resendSeconds = useCountdown(resendTime);
  const lockSeconds = useCountdown(unlockTime);

  const isLocked = lockSeconds > 0;
  const isCodeInvalid = verification.error?.code === 'code_invalid';

  const clearCode = () => {
    setCode('');
    verification.reset();
  };

  const verifyCode = enteredCode =>
    verification.mutate(enteredCode, {
      onError: error => {
        if (error.code === 'code_invalid') {
          setWrongAttemptCount(count => count + 1);
        } else if (error.code === 'too_many_attempts') {
          setUnlockTime(Date.now() + error.retryAfterSeconds * 1000);
          clearCode();
        }
      },
    });

  // The input stays editable while a code is checked, because a read-only one loses the keyboard.
  const changeCode = digits => {
    if (verification.isPending || isLocked) {
      return;
    }
    // Digits typed or pasted after a full code start a new one.
    const isRestart = code.length === CODE_LENGTH && digits.startsWith(code);
    const newDigits = isRestart ? digits.slice(CODE_LENGTH) : digits;
    const nextCode = newDigits.slice(0, CODE_LENGTH);
    setCode(nextCode);
    codeRequest.reset();
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  };

  const resendCode = () => {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: result => {
        navigation.setParams({ resendTime: result.resendTime });
        if (result.isSent) {
          setCode('');
          setWrongAttemptCount(0);
          showToast('We sent you a new code.');
          input.current.focus();
        }
      },
    });
  };

  const renderStatus = () => {
    if (isLocked) {
      const waitText = formatCount(Math.ceil(lockSeconds / 60), 'minute');
      return (
        <Notice
          tone="danger"
          icon="lock-closed"
          title="Too many tries"
          message={`To keep your account safe, please try again in ${waitText}.`}
        />
      );
    }
    if (verification.isPending) {
      return (
        <View style={[layout.row, layout.centered]}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText color="textSecondary">Checking your code…</AppText>
        </View>
      );
    }
    if (verification.isError && !isCodeInvalid) {
      return (
        <Notice
          tone="danger"
          message={getErrorMessage(verification.error)}
          action={{ label: 'Retry', onPress: () => verifyCode(code) }}
        />
      );
    }
    const codeError =
      wrongAttemptCount >= MAX_ATTEMPTS_PER_CODE
        ? 'That code no longer works. Please send a new one.'
        : getErrorMessage(verification.error);
    return (
      <ErrorText
        isCentered
        message={getErrorMessage(codeRequest.error) ?? codeError}
      />
    );
  };

  return (
    <Screen topBar={<TopBar onBack={navigation.goBack} />}>
      {!isWindowShort && (
        <View style={styles.icon}>
          <Medallion icon="mail-open" />
        </View>
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="title" isCentered>
          Check your e-mail
        </AppText>
        <AppText color="textSecondary" isCentered>
          {'We sent a 6-digit code to\n'}
          <AppText variant="bodyStrong">{email}</AppText>
        </AppText>
      </View>
      <CodeInput
        ref={input}
        value={code}
        isInvalid={isCodeInvalid}
        isDimmed={verification.isPending || isLocked}
        onChange={changeCode}
      />
      <View style={styles.status}>
        {renderStatus()}
        {!isLocked && resendSeconds > 0 && (
          <AppText color="textSecondary" isCentered style={styles.countdown}>
            Send a new code in {formatDuration(resendSeconds)}
          </AppText>
        )}
        {!isLocked && resendSeconds === 0 && (
          <Button
            label="Send a new code"
            variant="link"
            icon="refresh"
            isLoading={codeRequest.isPending}
            isDisabled={verification.isPending}
            onPress={resendCode}
          />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  icon: { marginTop: spacing.xl },
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
  status: { gap: spacing.xs },
  countdown: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    fontVariant: ['tabular-nums'],
  },
});

export default CodeScreen;
