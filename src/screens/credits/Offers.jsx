import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProducts, useUnfinishedPurchases } from '../../hooks/usePurchases';
import AppText from '../../ui/components/AppText';
import Card from '../../ui/components/Card';
import Medallion from '../../ui/components/Medallion';
import Skeleton from '../../ui/components/Skeleton';
import { spacing } from '../../ui/stylesheets/theme';
import QueryFallback from '../shared/QueryFallback';
import PackList from './PackList';
import PlanCard, { isSubscribed } from './PlanCard';

const UnavailableCard = () => (
  <Card accessible style={styles.unavailable}>
    <Medallion icon="storefront" size={72} />
    <AppText variant="subheading" isCentered>
      Purchases are unavailable
    </AppText>
    <AppText variant="small" color="textSecondary" isCentered>
      Credits can't be bought right now. The ones you have still work.
    </AppText>
  </Card>
);

/** The plan and the packs that the store sells. `purchaseFlow` comes from `usePurchaseFlow`. */
const Offers = ({ account, purchaseFlow }) => {
  const { buyProduct, activeProductId, isRestoring } = purchaseFlow;
  const isOnline = useIsOnline();
  const productsQuery = useProducts();
  const { pendingProductIds, uncreditedProductIds } = useUnfinishedPurchases();

  if (!productsQuery.data) {
    return (
      <QueryFallback
        query={productsQuery}
        isCompact
        skeleton={
          <>
            <Skeleton height={132} />
            <Skeleton height={156} />
          </>
        }
      />
    );
  }

  // A product with an unfinished purchase cannot be bought, so that nobody pays twice by mistake.
  const unfinishedIds = [...pendingProductIds, ...uncreditedProductIds];
  const isBusy = activeProductId !== null || isRestoring;
  const getBuyButtonProps = product => {
    const isLoading = product.id === activeProductId;
    const isBlocked = !isOnline || isBusy || unfinishedIds.includes(product.id);
    return {
      isLoading,
      isDisabled: isBlocked && !isLoading,
      onPress: () => buyProduct(product),
    };
  };

  const products = productsQuery.data;
  const plan = products.find(({ kind }) => kind === 'subscription');
  const packs = products.filter(({ kind, price }) => kind === 'pack' && price);
  return (
    <>
      {plan && (plan.price !== null || isSubscribed(account)) && (
        <PlanCard
          plan={plan}
          account={account}
          buyButtonProps={getBuyButtonProps(plan)}
        />
      )}
      {packs.length > 0 && (
        <PackList packs={packs} getBuyButtonProps={getBuyButtonProps} />
      )}
      {products.every(({ price }) => price === null) && <UnavailableCard />}
    </>
  );
};

const styles = StyleSheet.create({
  unavailable: { gap: spacing.sm, paddingVertical: spacing.xl },
});

export default Offers;
