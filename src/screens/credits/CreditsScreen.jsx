import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToast } from '../../app/contexts/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../../ui/components/Button';
import Screen from '../../ui/components/Screen';
import Section from '../../ui/components/Section';
import Skeleton from '../../ui/components/Skeleton';
import TopBar from '../../ui/components/TopBar';
import { formatCount } from '../../utils/format';
import QueryFallback from '../shared/QueryFallback';
import BalanceHeader from './BalanceHeader';
import CreditHistory from './CreditHistory';
import Offers from './Offers';
import PurchaseNotices from './PurchaseNotices';
import PurchaseSuccessSheet from './PurchaseSuccessSheet';
import { usePurchaseFlow } from './usePurchaseFlow';

/** With the route parameter `requiredCreditCount`, a purchase that covers it returns to the caller. */
const CreditsScreen = ({ navigation, route }) => {
  const requiredCreditCount = route.params?.requiredCreditCount;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const accountQuery = useAccount();
  const [boughtProduct, setBoughtProduct] = useState(null);
  const scrollView = useRef(null);

  const confirmPurchase = (product, { creditBalance }) => {
    if (requiredCreditCount && creditBalance >= requiredCreditCount) {
      showToast(`You now have ${formatCount(creditBalance, 'credit')}.`);
      navigation.goBack();
    } else {
      setBoughtProduct(product);
    }
  };

  const purchaseFlow = usePurchaseFlow({
    onCredited: confirmPurchase,
    // The notices are above the offers, and can be scrolled out of view.
    onNotCredited: () => scrollView.current.scrollTo({ y: 0 }),
  });

  const account = accountQuery.data;
  return (
    <Screen
      scrollRef={scrollView}
      topBar={<TopBar title="Credits" onBack={navigation.goBack} />}
    >
      {account ? (
        <>
          <BalanceHeader
            balance={account.creditBalance}
            requiredCreditCount={requiredCreditCount}
          />
          <PurchaseNotices purchaseFlow={purchaseFlow} />
          <Offers account={account} purchaseFlow={purchaseFlow} />
          <Section
            label="History"
            style={styles.history}
            trailing={
              <Button
                label="Restore purchases"
                variant="link"
                isLoading={purchaseFlow.isRestoring}
                isDisabled={!isOnline || purchaseFlow.activeProductId !== null}
                onPress={purchaseFlow.restorePurchases}
              />
            }
          >
            <CreditHistory />
          </Section>
          <PurchaseSuccessSheet
            product={boughtProduct}
            balance={account.creditBalance}
            onClose={() => setBoughtProduct(null)}
          />
        </>
      ) : (
        <QueryFallback
          query={accountQuery}
          skeleton={
            <>
              <Skeleton
                width={150}
                height={79}
                style={styles.balanceSkeleton}
              />
              <Skeleton height={132} />
              <Skeleton height={156} />
              <Skeleton height={172} />
            </>
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The Restore button's touch target already spaces this section.
  history: { marginTop: -10 },
  balanceSkeleton: { alignSelf: 'center' },
});

export default CreditsScreen;
