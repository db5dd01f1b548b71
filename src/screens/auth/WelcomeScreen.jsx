import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useRequestCode } from '../../hooks/useSignIn';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import ErrorText from '../../ui/components/ErrorText';
import Field from '../../ui/components/Field';
import Notice from '../../ui/components/Notice';
import { getErrorMessage, isConnectionError } from '../../utils/errorMessages';
import {
  INVALID_EMAIL_MESSAGE,
  normalizeEmail,
  validateEmail,
} from '../../utils/validation';
import WelcomeLayout from './WelcomeLayout';

const WelcomeScreen = ({ navigation }) => {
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

  const isAddressRefused = codeRequest.error?.code === 'validation_error';

  return (
    <WelcomeLayout>
      <AppText role="heading" variant="title" isCentered>
        Tonight, your child is&nbsp;the&nbsp;hero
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
        placeholder="E-mail address"
        isLabelHidden
        icon="mail-outline"
        value={emailText}
        error={isAddressRefused ? INVALID_EMAIL_MESSAGE : inputError}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        onChangeText={changeEmail}
        onSubmitEditing={sendCode}
      />
      {!isAddressRefused && (
        <ErrorText message={getErrorMessage(codeRequest.error)} />
      )}
      <Button
        label={isConnectionError(codeRequest.error) ? 'Retry' : 'Send my code'}
        isLoading={codeRequest.isPending}
        onPress={sendCode}
      />
    </WelcomeLayout>
  );
};

export default WelcomeScreen;
