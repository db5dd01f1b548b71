import { useEffect } from 'react';
import worriedCloudImage from '../../assets/worriedCloud.jpg';
import { useAccount, useRefreshCredits } from '../../hooks/useAccount';
import { useRetryBook } from '../../hooks/useBooks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import Button from '../../ui/components/Button';
import EmptyState from '../../ui/components/EmptyState';
import Notice from '../../ui/components/Notice';
import Screen from '../../ui/components/Screen';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/format';
import OfflineNotice from '../shared/OfflineNotice';
import CreditShortfall from './CreditShortfall';

const FAILURE_MESSAGES = {
  writing_failed: "The words wouldn't come.",
  illustration_failed: "A picture didn't come out.",
  narration_failed: 'Our narrator lost their voice.',
  storage_failed: "We couldn't save the pages.",
  timed_out: 'It was taking far too long.',
};

// In a shorter window the picture would push the refund out of view.
const MIN_HEIGHT_FOR_PICTURE = 640;

// The refreshed balance or book explains these.
const SELF_EXPLANATORY_CODES = ['insufficient_credits', 'book_not_failed'];

/** A failed `book` with Retry. `onOutdated` is called when the book may have changed. */
const FailedBook = ({ book, topBar, onOutdated, onLeave }) => {
  const isOnline = useIsOnline();
  const isWindowShort = useIsWindowShort(MIN_HEIGHT_FOR_PICTURE);
  const accountQuery = useAccount();
  const refreshCredits = useRefreshCredits();
  const retry = useRetryBook();
  const { creditCost } = book;
  const creditBalance = accountQuery.data?.creditBalance;

  // The refund is written with the failure, so the cached balance may not include it.
  useEffect(() => {
    refreshCredits();
  }, [refreshCredits]);

  const isUnaffordable =
    isOnline &&
    !retry.isPending &&
    accountQuery.isFetchedAfterMount &&
    creditBalance < creditCost;
  const retryError = SELF_EXPLANATORY_CODES.includes(retry.error?.code)
    ? null
    : getErrorMessage(retry.error);

  return (
    <Screen
      topBar={topBar}
      footer={
        <>
          <OfflineNotice message="You can retry once you're connected." />
          {isOnline && retryError && (
            <Notice tone="danger" message={retryError} />
          )}
          {isUnaffordable ? (
            <CreditShortfall
              creditCost={creditCost}
              creditBalance={creditBalance}
            />
          ) : (
            <Button
              label="Retry"
              icon="refresh"
              isLoading={retry.isPending}
              isDisabled={!isOnline}
              onPress={() =>
                retry.mutate(book.id, { onError: () => onOutdated() })
              }
            />
          )}
          <Button label="Back to library" variant="plain" onPress={onLeave} />
        </>
      }
    >
      <EmptyState
        image={isWindowShort ? undefined : worriedCloudImage}
        icon="rainy"
        title="We couldn't finish this book"
        message={FAILURE_MESSAGES[book.errorCode]}
      >
        {!isUnaffordable && (
          <Notice
            tone="success"
            message={`Your ${formatCount(creditCost, 'credit')} are back. Retry uses the same ${creditCost} and nothing extra.`}
          />
        )}
      </EmptyState>
    </Screen>
  );
};

export default FailedBook;
