import { useState } from 'react';
import { MAX_TITLE_LENGTH } from '../../config/books';
import { useRenameBook } from '../../hooks/useBooks';
import Button from '../../ui/components/Button';
import Field from '../../ui/components/Field';
import Sheet from '../../ui/components/Sheet';
import { getErrorMessage } from '../../utils/errorMessages';

const getRenameErrorMessage = error =>
  error?.code === 'flagged'
    ? "Let's try a different title"
    : getErrorMessage(error);

/** Renames `book`; hidden while that is null. */
const RenameBookSheet = ({ book, onClose }) => {
  const renameBook = useRenameBook();
  const [draft, setDraft] = useState(null);
  const title = draft ?? book?.title ?? '';
  const isEmpty = title.trim() === '';

  const closeSheet = () => {
    setDraft(null);
    renameBook.reset();
    onClose();
  };

  const saveTitle = () => {
    if (!isEmpty && !renameBook.isPending) {
      renameBook.mutate(
        { bookId: book.id, title: title.trim() },
        { onSuccess: closeSheet },
      );
    }
  };

  return (
    <Sheet
      isVisible={Boolean(book)}
      title="Rename book"
      onClose={closeSheet}
      footer={
        <Button
          label="Save"
          isDisabled={isEmpty}
          isLoading={renameBook.isPending}
          onPress={saveTitle}
        />
      }
    >
      <Field
        label="Title"
        value={title}
        autoFocus
        autoCapitalize="words"
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        error={
          isEmpty ? 'Enter a title.' : getRenameErrorMessage(renameBook.error)
        }
        onChangeText={setDraft}
        onSubmitEditing={saveTitle}
      />
    </Sheet>
  );
};

export default RenameBookSheet;
