import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/components/AppText';
import Icon from '../../ui/components/Icon';
import { spacing } from '../../ui/stylesheets/theme';
import { formatCount } from '../../utils/format';

/** The balance, and how far it is from `requiredCreditCount` when a book is waiting for credits. */
const BalanceHeader = ({ balance, requiredCreditCount = 0 }) => {
  const missingCount = requiredCreditCount - balance;
  const caption =
    missingCount > 0
      ? `Your book needs ${formatCount(missingCount, 'more credit')}`
      : 'One credit makes one page';
  return (
    <View
      accessible
      role="summary"
      aria-label={`You have ${formatCount(balance, 'credit')}. ${caption}.`}
    >
      <View style={styles.amount}>
        <Icon name="star" size={40} color="accent" />
        <AppText variant="display">{balance.toLocaleString('en-US')}</AppText>
      </View>
      <AppText
        variant="small"
        color={missingCount > 0 ? 'accent' : 'textSecondary'}
        isCentered
      >
        {caption}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  amount: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});

export default BalanceHeader;
