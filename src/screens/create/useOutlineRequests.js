import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../app/contexts/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import { useBooks } from '../../hooks/useBooks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCreateBook, useRegenerateOutline } from '../../hooks/useOutlines';
import { useStoryDraft } from '../../hooks/useStoryDraft';
import { getErrorMessage, isConnectionError } from '../../utils/errorMessages';
import {
  createEditableOutline,
  getCreditCost,
  getRefusedFieldErrors,
  validateOutline,
} from '../../utils/outlines';

const describeCreationError = error => {
  if (error?.code === 'flagged') {
    return "Some of this isn't right for a children's book. No credits were used.";
  }
  if (isConnectionError(error)) {
    return `${getErrorMessage(error)} You'll only be charged once.`;
  }
  // The refreshed balance explains a refusal for lack of credits.
  return error?.code === 'insufficient_credits' ? null : getErrorMessage(error);
};

/** Regenerates the outline in `editor`, or confirms it and opens the new book's progress. */
export const useOutlineRequests = editor => {
  const { outline } = editor;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const { updateDraft } = useStoryDraft();
  const isOnline = useIsOnline();
  const creditBalance = useAccount().data?.creditBalance;
  const { data: books } = useBooks();
  const regeneration = useRegenerateOutline();
  const creation = useCreateBook();

  // After a lost response, the book list is the only evidence that the book was created.
  const bookId = (
    creation.data ?? books?.find(book => book.requestId === outline.requestId)
  )?.id;

  // Leaving would drop the response, although the server has used a regeneration or credits.
  // This precedes the effects that navigate, so that they see the guard's current value.
  const isAwaitingResponse = regeneration.isPending || creation.isPending;
  usePreventRemove(isAwaitingResponse && !bookId, () =>
    showToast('Just a moment…', 'info'),
  );

  useEffect(() => {
    if (bookId && isFocused) {
      updateDraft({ ideaText: '', pageCount: null, outline: null });
      navigation.reset({
        routes: [
          navigation.getState().routes[0],
          { name: 'Generating', params: { bookId } },
        ],
      });
    }
  }, [bookId, isFocused, navigation, updateDraft]);

  const isExpired = [regeneration, creation].some(
    ({ error }) => error?.code === 'not_found',
  );
  useEffect(() => {
    if (isExpired) {
      updateDraft({ outline: null });
      showToast('That outline has expired. Tap Next for a fresh one.', 'info');
      navigation.popTo('Idea');
    }
  }, [isExpired, navigation, showToast, updateDraft]);

  const regenerate = () => {
    creation.reset();
    regeneration.mutate(outline.requestId, {
      onSuccess: proposal =>
        editor.replaceOutline({
          ...createEditableOutline(proposal, outline.ideaKey),
          pageCount: outline.pageCount,
        }),
      onError: error => {
        if (error.code === 'regeneration_limit') {
          editor.applyChanges({ remainingRegenerationCount: 0 });
        }
        if (error.code !== 'not_found') {
          showToast(getErrorMessage(error), 'danger');
        }
      },
    });
  };

  const createBook = () => {
    const errors = validateOutline(outline);
    editor.setErrors(errors);
    const [firstMessage] = Object.values(errors);
    if (firstMessage) {
      showToast(firstMessage, 'danger');
      return;
    }
    creation.mutate(outline, {
      onError: error => editor.setErrors(getRefusedFieldErrors(error, outline)),
    });
  };

  const isRefusalOutdated =
    creation.error?.code === 'flagged' && creation.variables !== outline;

  const isCreating = creation.isPending || Boolean(bookId);
  const isOutcomeUnknown = isConnectionError(creation.error);
  // The balance may have dropped because an unanswered request did create this book.
  const mayBePaid = isCreating || isOutcomeUnknown;

  return {
    regenerate,
    isRegenerating: regeneration.isPending,
    createBook,
    isCreating,
    creationError: isRefusalOutdated
      ? null
      : describeCreationError(creation.error),
    isOutcomeUnknown,
    // A book that exists ignores later changes to its outline.
    isLocked: mayBePaid || regeneration.isPending,
    creditBalance,
    isUnaffordable:
      isOnline && !mayBePaid && creditBalance < getCreditCost(outline),
  };
};
