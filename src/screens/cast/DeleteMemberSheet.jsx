import { useToast } from '../../app/contexts/ToastContext';
import { useDeleteCastMember } from '../../hooks/useCast';
import ConfirmSheet from '../../ui/components/ConfirmSheet';
import { getErrorMessage } from '../../utils/errorMessages';

/** Confirms the deletion of `member`. `onDeleted` follows `onClose`. */
const DeleteMemberSheet = ({ member, isVisible, onDeleted, onClose }) => {
  const deletion = useDeleteCastMember();
  const showToast = useToast();

  const closeSheet = () => {
    deletion.reset();
    onClose();
  };

  const handleDeleted = () => {
    closeSheet();
    showToast(`${member.name} has left the cast.`);
    onDeleted();
  };

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Delete ${member.name}?`}
      message="Their photo and portrait will be deleted for good. Books you've already made keep their pictures."
      confirmLabel="Delete from cast"
      cancelLabel="Keep them"
      isDestructive
      isLoading={deletion.isPending}
      error={getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate(member.id, { onSuccess: handleDeleted })}
      onClose={closeSheet}
    />
  );
};

export default DeleteMemberSheet;
