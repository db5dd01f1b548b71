import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import AppText from '../../ui/components/AppText';
import ListCard from '../../ui/components/ListCard';
import ListRow from '../../ui/components/ListRow';
import Notice from '../../ui/components/Notice';
import Sheet from '../../ui/components/Sheet';

const PROBLEM_MESSAGES = {
  cameraDenied:
    "Moonquill can't use the camera. You can still choose a photo you already have.",
  cameraBlocked:
    'The camera is turned off for Moonquill. Turn it on in Settings, or choose a photo you already have.',
  failed: "We couldn't get that photo. Please try again.",
};

/** Offers the camera and the gallery, and calls `onPick({uri, uploadPart})`. `onRemove` adds a third row. */
const PhotoSourceSheet = ({ isVisible, onPick, onRemove, onClose }) => {
  const { pickPhoto, problem, clearProblem, openSettings } = usePhotoPicker();

  const closeSheet = () => {
    clearProblem();
    onClose();
  };

  // The sheet stays open meanwhile: iOS cannot present the picker from a modal that is closing.
  const pickFromSource = async source => {
    const photo = await pickPhoto(source);
    if (photo) {
      onPick(photo);
      closeSheet();
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={onRemove ? 'Change photo' : 'Add a photo'}
      onClose={closeSheet}
    >
      <AppText color="textSecondary">
        A clear, well-lit face works best. We use it only to draw the portrait.
      </AppText>
      {problem && (
        <Notice
          message={PROBLEM_MESSAGES[problem]}
          action={
            problem === 'cameraBlocked'
              ? { label: 'Open Settings', onPress: openSettings }
              : undefined
          }
        />
      )}
      <ListCard>
        <ListRow
          icon="camera-outline"
          title="Take a photo"
          onPress={() => pickFromSource('camera')}
        />
        <ListRow
          icon="images-outline"
          title="Choose from gallery"
          onPress={() => pickFromSource('gallery')}
        />
        {onRemove && (
          <ListRow
            icon="trash-outline"
            title="Remove photo"
            color="danger"
            onPress={() => {
              onRemove();
              closeSheet();
            }}
          />
        )}
      </ListCard>
    </Sheet>
  );
};

export default PhotoSourceSheet;
