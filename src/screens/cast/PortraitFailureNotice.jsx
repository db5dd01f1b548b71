import { useRedrawPortrait } from '../../hooks/useCast';
import Notice from '../../ui/components/Notice';
import { getErrorMessage } from '../../utils/errorMessages';

/** Offers to redraw the portrait of `member` if it has failed. Renders nothing otherwise. */
const PortraitFailureNotice = ({ member }) => {
  const redraw = useRedrawPortrait();
  if (member.portraitStatus !== 'failed') {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(redraw.error) ?? "The portrait didn't come out."}
      action={{
        label: 'Draw again',
        isLoading: redraw.isPending,
        onPress: () => redraw.mutate(member.id),
      }}
    />
  );
};

export default PortraitFailureNotice;
