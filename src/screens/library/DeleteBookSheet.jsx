import { useToast } from '../../app/contexts/ToastContext';
import { isBookUnfinished, useDeleteBook } from '../../hooks/useBooks';
import ConfirmSheet from '../../ui/components/ConfirmSheet';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCount } from '../../utils/format';

const describeDeletion = book =>
  isBookUnfinished(book)
    ? `We'll stop making “${book.title}” and return your ${formatCount(book.creditCost, 'credit')}.`
    : `“${book.title}” will be removed from all your devices. This can't be undone.`;

/** Confirms the deletion of `book`; hidden while that is null. */
const DeleteBookSheet = ({ book, onClose }) => {
  const deleteBook = useDeleteBook();
  const showToast = useToast();

  const closeSheet = () => {
    deleteBook.reset();
    onClose();
  };

  const handleDeleted = () => {
    closeSheet();
    showToast('Book deleted');
  };

  return (
    <ConfirmSheet
      isVisible={Boolean(book)}
      title="Delete this book?"
      message={book && describeDeletion(book)}
      confirmLabel="Delete book"
      cancelLabel="Keep it"
      isDestructive
      isLoading={deleteBook.isPending}
      error={getErrorMessage(deleteBook.error)}
      onConfirm={() => deleteBook.mutate(book.id, { onSuccess: handleDeleted })}
      onClose={closeSheet}
    />
  );
};

export default DeleteBookSheet;
