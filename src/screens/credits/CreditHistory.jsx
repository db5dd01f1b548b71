import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTransactions } from '../../hooks/usePurchases';
import AppText from '../../ui/components/AppText';
import Button from '../../ui/components/Button';
import ErrorText from '../../ui/components/ErrorText';
import ListCard from '../../ui/components/ListCard';
import ListRow from '../../ui/components/ListRow';
import Skeleton from '../../ui/components/Skeleton';
import { spacing } from '../../ui/stylesheets/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount, formatRelativeDate } from '../../utils/format';
import QueryFallback from '../shared/QueryFallback';

const describeTransaction = ({ kind, delta, description }) => {
  const bookTitle = description || 'Deleted book';
  return {
    signup_grant: { icon: 'gift-outline', title: 'Welcome gift' },
    pack: { icon: 'bag-outline', title: `Pack of ${delta}` },
    subscription_grant: { icon: 'moon-outline', title: 'Monthly top-up' },
    book_reserve: { icon: 'book-outline', title: bookTitle },
    book_refund: { icon: 'arrow-undo-outline', title: `Refund · ${bookTitle}` },
  }[kind];
};

const TransactionRow = ({ transaction }) => {
  const { icon, title } = describeTransaction(transaction);
  const date = formatRelativeDate(transaction.createdAt);
  const isGain = transaction.delta > 0;
  const amount = Math.abs(transaction.delta);
  const change = `${formatCount(amount, 'credit')} ${isGain ? 'added' : 'spent'}`;
  return (
    <ListRow
      accessible
      role="listitem"
      aria-label={`${title}, ${date}, ${change}`}
      icon={icon}
      title={title}
      subtitle={date}
      trailing={
        <AppText variant="subheading" color={isGain ? 'success' : 'text'}>
          {`${isGain ? '+' : '−'}${amount}`}
        </AppText>
      }
    />
  );
};

const CreditHistory = () => {
  const isOnline = useIsOnline();
  const query = useTransactions();
  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        isCompact
        skeleton={<Skeleton height={172} />}
      />
    );
  }
  return (
    <>
      <ListCard role="list">
        {query.data.map(transaction => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
      </ListCard>
      {query.hasNextPage && (
        <Button
          label="Show older"
          variant="plain"
          icon="chevron-down"
          isLoading={query.isFetchingNextPage}
          isDisabled={!isOnline}
          style={styles.olderButton}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {query.isFetchNextPageError && (
        <ErrorText isCentered message={getErrorMessage(query.error)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  olderButton: { marginTop: spacing.sm },
});

export default CreditHistory;
