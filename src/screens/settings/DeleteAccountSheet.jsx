import { useState } from 'react';
import { useDeleteAccount } from '../../hooks/useAccount';
import AppText from '../../ui/components/AppText';
import ConfirmSheet from '../../ui/components/ConfirmSheet';
import Field from '../../ui/components/Field';
import Notice from '../../ui/components/Notice';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/format';

const CONFIRMATION_WORD = 'DELETE';

const describeLoss = ({ bookCount }) =>
  bookCount > 0
    ? `Your ${formatCount(bookCount, 'book')}, your cast and every photo are deleted for good.`
    : 'Your cast and every photo are deleted for good.';

const describeForfeit = ({ creditBalance }) =>
  creditBalance === 1
    ? ' Your 1 unused credit is lost.'
    : ` Your ${formatCount(creditBalance, 'unused credit')} are lost.`;

const DeleteAccountSheet = ({ isVisible, account, onClose }) => {
  const deletion = useDeleteAccount();
  const [confirmationText, setConfirmationText] = useState('');

  const closeSheet = () => {
    if (!deletion.isPending) {
      setConfirmationText('');
      deletion.reset();
      onClose();
    }
  };

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete your account?"
      message={
        <>
          {describeLoss(account)}
          {account.creditBalance > 0 && (
            <AppText variant="bodyStrong">{describeForfeit(account)}</AppText>
          )}
        </>
      }
      confirmLabel="Delete account"
      cancelLabel="Keep my account"
      isDestructive
      isConfirmDisabled={
        confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD
      }
      isLoading={deletion.isPending}
      error={getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={closeSheet}
    >
      <Notice message="A subscription keeps billing until you cancel it in the store." />
      <Field
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setConfirmationText}
      />
    </ConfirmSheet>
  );
};

export default DeleteAccountSheet;
