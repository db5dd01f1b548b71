import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../../ui/components/Button';
import ConfirmSheet from '../../ui/components/ConfirmSheet';

const getLabel = (remainingCount, isRegenerating) => {
  if (isRegenerating) {
    return 'Dreaming up another…';
  }
  return remainingCount > 0
    ? `Regenerate outline · ${remainingCount} left`
    : 'No regenerations left';
};

/** Replaces `outline` with another proposal, and asks first if it has been edited. */
const RegenerateButton = ({ outline, requests }) => {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const remainingCount = outline.remainingRegenerationCount;

  const regenerate = () => {
    setIsConfirming(false);
    requests.regenerate();
  };

  return (
    <>
      <Button
        label={getLabel(remainingCount, requests.isRegenerating)}
        icon={remainingCount > 0 ? 'refresh' : undefined}
        variant="plain"
        isLoading={requests.isRegenerating}
        isDisabled={!isOnline || requests.isLocked || remainingCount === 0}
        onPress={outline.isEdited ? () => setIsConfirming(true) : regenerate}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Replace your edits?"
        message="A new outline has its own title, characters and setting."
        confirmLabel="Regenerate"
        cancelLabel="Keep my edits"
        onConfirm={regenerate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RegenerateButton;
