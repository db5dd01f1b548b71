import { useState } from 'react';
import { useAdultCheck } from '../../app/contexts/AdultCheckContext';
import { useToast } from '../../app/contexts/ToastContext';
import { useBuyProduct, useRestorePurchases } from '../../hooks/usePurchases';
import { getErrorMessage } from '../../utils/errorMessages';

const describeFailure = (status, error) => {
  if (status === 'failed') {
    return "The purchase didn't go through, and you weren't charged. Please try again.";
  }
  return status === 'rejected' ? getErrorMessage(error) : null;
};

/**
 * Buying and restoring behind the adult check. `onCredited(product, account)` follows a credited
 * purchase, and `onNotCredited()` one that failed or is unfinished. `failureMessage` stays until
 * the next attempt.
 */
export const usePurchaseFlow = ({ onCredited, onNotCredited }) => {
  const confirmAdult = useAdultCheck();
  const showToast = useToast();
  const purchase = useBuyProduct();
  const restoration = useRestorePurchases();
  const [failureMessage, setFailureMessage] = useState(null);

  const buyProduct = async product => {
    if (!(await confirmAdult())) {
      return;
    }
    setFailureMessage(null);
    purchase.mutate(product.id, {
      onSuccess: ({ status, account, error }) => {
        if (status === 'credited') {
          onCredited(product, account);
        } else if (status !== 'cancelled') {
          setFailureMessage(describeFailure(status, error));
          onNotCredited();
        }
      },
      onError: error => setFailureMessage(getErrorMessage(error)),
    });
  };

  const reportRestoration = outcomes => {
    const error = outcomes.find(outcome => outcome.error)?.error;
    if (error) {
      showToast(getErrorMessage(error), 'danger');
    } else if (outcomes.length > 0) {
      showToast('Purchases restored. Everything is up to date.');
    } else {
      showToast('Nothing to restore. Your credits are all here.', 'info');
    }
  };

  const restorePurchases = async () => {
    if (await confirmAdult()) {
      setFailureMessage(null);
      restoration.mutate(undefined, {
        onSuccess: reportRestoration,
        onError: () =>
          showToast("We couldn't reach the store. Please try again.", 'danger'),
      });
    }
  };

  return {
    buyProduct,
    restorePurchases,
    failureMessage,
    activeProductId: purchase.isPending ? purchase.variables : null,
    isRestoring: restoration.isPending,
  };
};
