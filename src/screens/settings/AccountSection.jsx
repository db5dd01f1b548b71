import { useState } from 'react';
import { useAdultCheck } from '../../app/contexts/AdultCheckContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import { useSignOut } from '../../hooks/useSession';
import ConfirmSheet from '../../ui/components/ConfirmSheet';
import Icon from '../../ui/components/Icon';
import ListCard from '../../ui/components/ListCard';
import ListRow from '../../ui/components/ListRow';
import Section from '../../ui/components/Section';
import DeleteAccountSheet from './DeleteAccountSheet';

/** Sign-out works without `account`, which is undefined until it has loaded. */
const AccountSection = ({ account }) => {
  const isOnline = useIsOnline();
  const confirmAdult = useAdultCheck();
  const manageSubscription = useManageSubscription();
  const signOut = useSignOut();
  const [sheetName, setSheetName] = useState(null);

  const openSheet = async name => {
    if (await confirmAdult()) {
      setSheetName(name);
    }
  };
  const closeSheet = () => setSheetName(null);

  return (
    <Section label={account ? `Account · ${account.email}` : 'Account'}>
      <ListCard>
        <ListRow
          role="link"
          icon="card-outline"
          title="Manage subscription"
          trailing={
            <Icon name="open-outline" size={20} color="textSecondary" />
          }
          isDisabled={!isOnline}
          onPress={manageSubscription}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          onPress={() => openSheet('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          color="danger"
          isDisabled={!isOnline || !account}
          onPress={() => openSheet('deleteAccount')}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={sheetName === 'signOut'}
        title="Sign out?"
        message="Downloaded books are removed from this device. Your books, cast and credits stay in your account."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={closeSheet}
      />
      {account && (
        <DeleteAccountSheet
          isVisible={sheetName === 'deleteAccount'}
          account={account}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
};

export default AccountSection;
