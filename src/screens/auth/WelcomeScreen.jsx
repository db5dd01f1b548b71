import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../app/contexts/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { useRequestCode } from '../../hooks/useSignIn';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import Field from '../../ui/components/Field';
import FormScrollView from '../../ui/components/FormScrollView';
import Mark from '../../ui/components/Mark';
import Notice from '../../ui/components/Notice';
import Screen from '../../ui/components/Screen';
import layout from '../../ui/stylesheets/layout';
import { colors, gradients, spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage, isConnectionError } from '../../utils/errorMessages';
import {
  INVALID_EMAIL_MESSAGE,
  normalizeEmail,
  validateEmail,
} from '../../utils/validation';
import WelcomeBackground from './WelcomeBackground';

const WelcomeScreen = ({ navigation }) => {
  const { Gradient } = useServices().views;
  const insets = useSafeAreaInsets();
  const { hasExpired } = useSession();
  const codeRequest = useRequestCode();
  const [emailText, setEmailText] = useState('');
  const [inputError, setInputError] = useState(null);

  const changeEmail = text => {
    setEmailText(text);
    setInputError(null);
    codeRequest.reset();
  };

  const sendCode = () => {
    const validationError = validateEmail(emailText);
    setInputError(validationError);
    if (validationError || codeRequest.isPending) {
      return;
    }
    const email = normalizeEmail(emailText);
    codeRequest.mutate(email, {
      onSuccess: ({ resendTime }) =>
        navigation.navigate('Code', { email, resendTime }),
    });
  };

  const requestError =
    codeRequest.error?.code === 'validation_error'
      ? INVALID_EMAIL_MESSAGE
      : getErrorMessage(codeRequest.error);

  return (
    <Screen background={<WelcomeBackground />} isScrollable={false}>
      <FormScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Mark size={52} />
          <AppText variant="heading">Moonquill</AppText>
        </View>
        <View style={layout.fill} />
        <Gradient {...gradients.fadeToBackground} style={styles.fade} />
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={[layout.column, styles.form]}>
            <AppText role="heading" variant="title" isCentered>
              {'Tonight, your child\nis the hero'}
            </AppText>
            {hasExpired ? (
              <Notice message="You've been signed out. Sign in again to get back to your books." />
            ) : (
              <AppText color="textSecondary" isCentered>
                Your idea, illustrated and read aloud.
              </AppText>
            )}
            <Field
              label="Your e-mail address"
              placeholder="Your e-mail address"
              isLabelHidden
              icon="mail-outline"
              value={emailText}
              error={inputError ?? requestError}
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              enterKeyHint="send"
              inputMode="email"
              style={styles.field}
              onChangeText={changeEmail}
              onSubmitEditing={sendCode}
            />
            <Button
              label={
                isConnectionError(codeRequest.error) ? 'Retry' : 'Send my code'
              }
              isLoading={codeRequest.isPending}
              onPress={sendCode}
            />
          </View>
        </View>
      </FormScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  // The overlap hides a seam between the fade and the panel at fractional pixel positions.
  fade: { height: 88, marginBottom: -1 },
  panel: { backgroundColor: colors.backgroundTop },
  form: { gap: spacing.md },
  field: { marginTop: spacing.xs },
});

export default WelcomeScreen;
