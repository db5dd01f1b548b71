import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/contexts/ServicesContext';
import { useManageSubscription } from '../../hooks/useManageSubscription';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import Icon from '../../ui/components/Icon';
import { colors, gradients, radii, spacing } from '../../ui/stylesheets/theme';
import { formatDate } from '../../utils/format';

export const isSubscribed = account =>
  ['active', 'grace'].includes(account.subscriptionStatus);

const describePlan = (account, allowance) => {
  const { subscriptionRenewsAt, subscriptionCreditBalance } = account;
  const date = subscriptionRenewsAt && formatDate(subscriptionRenewsAt);
  const topUpRule = `Monthly credits top up to ${allowance} and don't accumulate.`;
  const offerTerms = `${topUpRule} Renews until you cancel in the store.`;
  return {
    none: {
      summary: `Tops up to ${allowance} each month`,
      details: offerTerms,
    },
    active: {
      icon: { name: 'checkmark-circle', color: 'success' },
      summary: `Active · renews ${date}`,
      details: `${subscriptionCreditBalance} of ${allowance} left this month. ${topUpRule}`,
    },
    grace: {
      icon: { name: 'alert-circle', color: 'accent' },
      summary: `Renewal was due ${date}`,
      details:
        'Check your payment details in the store to keep your monthly top-up. The credits you have still work.',
    },
    expired: {
      summary: `Ended ${date}`,
      details: `Any credits left still work. ${offerTerms}`,
    },
  }[account.subscriptionStatus];
};

/** The subscription `plan` with the account's status. `buyButtonProps` configure Subscribe. */
const PlanCard = ({ plan, account, buyButtonProps }) => {
  const { Gradient } = useServices().views;
  const manageSubscription = useManageSubscription();
  const { icon, summary, details } = describePlan(account, plan.creditCount);
  return (
    <View style={styles.card}>
      <Gradient {...gradients.subscription} style={StyleSheet.absoluteFill} />
      <View style={styles.header}>
        <View accessible style={styles.heading}>
          <AppText variant="subheading">Moonquill Monthly</AppText>
          <View style={styles.summary}>
            {icon && <Icon size={17} {...icon} />}
            <AppText variant="small" style={styles.summaryText}>
              {summary}
            </AppText>
          </View>
        </View>
        {isSubscribed(account) ? (
          <Button
            label="Manage"
            aria-label="Manage subscription"
            variant="secondary"
            isSmall
            style={styles.button}
            onPress={manageSubscription}
          />
        ) : (
          <Button
            label={`${plan.price}/mo`}
            aria-label={`Subscribe for ${plan.price} a month`}
            isSmall
            style={styles.button}
            {...buyButtonProps}
          />
        )}
      </View>
      <AppText variant="small" color="textSecondary" style={styles.details}>
        {details}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // The heading takes the spare width beside the button; a wrapped button fills its own line.
  heading: { flexGrow: 100, flexShrink: 1, gap: 2 },
  button: { flexGrow: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summaryText: { flexShrink: 1 },
  details: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    fontSize: 13,
    lineHeight: 18,
  },
});

export default PlanCard;
