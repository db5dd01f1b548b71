import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useSyncPurchases,
  useUnfinishedPurchases,
} from '../../hooks/usePurchases';
import Notice from '../../ui/components/Notice';
import OfflineNotice from '../shared/OfflineNotice';

/** What stands between the parent and their credits. `purchaseFlow` comes from `usePurchaseFlow`. */
const PurchaseNotices = ({ purchaseFlow }) => {
  const { failureMessage, activeProductId } = purchaseFlow;
  const isOnline = useIsOnline();
  const sync = useSyncPurchases();
  const { pendingProductIds, uncreditedProductIds } = useUnfinishedPurchases();
  const retryAction = {
    label: 'Retry',
    isLoading: sync.isPending,
    onPress: () => sync.mutate(),
  };
  return (
    <>
      <OfflineNotice message="Connect to buy credits or restore purchases." />
      {failureMessage && <Notice tone="danger" message={failureMessage} />}
      {pendingProductIds.length > 0 && (
        <Notice
          icon="hourglass"
          title="Awaiting confirmation"
          message="Your credits arrive as soon as the store approves the payment."
        />
      )}
      {uncreditedProductIds.some(id => id !== activeProductId) && (
        <Notice
          icon="shield-checkmark"
          title="Your purchase is safe"
          message="We'll add your credits as soon as we can. You won't pay again."
          action={isOnline ? retryAction : undefined}
        />
      )}
    </>
  );
};

export default PurchaseNotices;
