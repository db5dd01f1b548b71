import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../../ui/components/Button';
import Notice from '../../ui/components/Notice';
import { formatCount } from '../../utils/format';
import { findAffordableLength, getCreditCost } from '../../utils/outlines';
import OfflineNotice from '../shared/OfflineNotice';
import CreditShortfall from './CreditShortfall';

/** The Outline's footer: Create book, or the ways to afford it. `onShorten` takes a page count. */
const OutlineActions = ({ outline, requests, onShorten }) => {
  const isOnline = useIsOnline();
  const creditCost = getCreditCost(outline);
  const { isCreating, isRegenerating, isOutcomeUnknown, creationError } =
    requests;

  if (requests.isUnaffordable) {
    const { creditBalance } = requests;
    const shorterLength = findAffordableLength(outline, creditBalance);
    return (
      <>
        <CreditShortfall
          creditCost={creditCost}
          creditBalance={creditBalance}
        />
        {shorterLength && (
          <Button
            label={`Make it ${shorterLength.pageCount} pages instead`}
            variant="plain"
            isDisabled={isRegenerating}
            onPress={() => onShorten(shorterLength.pageCount)}
          />
        )}
      </>
    );
  }

  return (
    <>
      <OfflineNotice
        message={
          isOutcomeUnknown
            ? "You can retry once you're connected."
            : 'Keep editing. Your changes are saved for later.'
        }
      />
      {isOnline && creationError && (
        <Notice tone="danger" message={creationError} />
      )}
      <Button
        label={
          isOutcomeUnknown
            ? 'Retry'
            : `Create book (${formatCount(creditCost, 'credit')})`
        }
        isLoading={isCreating}
        isDisabled={!isOnline || isRegenerating}
        onPress={requests.createBook}
      />
    </>
  );
};

export default OutlineActions;
