import { useState } from 'react';
import { useAdultCheck } from '../../app/contexts/AdultCheckContext';
import { useToast } from '../../app/contexts/ToastContext';
import { useRemoveCastPhoto, useUploadCastPhoto } from '../../hooks/useCast';
import { getErrorMessage } from '../../utils/errorMessages';

// Sending the same file again cannot resolve these.
const FILE_ERROR_STATUSES = [400, 413];

/**
 * The photo of `member`, who is undefined until saved. A pick is uploaded at once for a saved
 * member. `unsentPhoto` is a pick that the server does not have yet, which `upload` sends.
 */
export const useCastPhoto = member => {
  const confirmAdult = useAdultCheck();
  const showToast = useToast();
  const uploading = useUploadCastPhoto();
  const removal = useRemoveCastPhoto();
  const [unsentPhoto, setUnsentPhoto] = useState(null);

  const uploadPhoto = (castId, photo, onSuccess) =>
    uploading.mutate(
      { castId, photo },
      {
        onSuccess: savedMember => {
          setUnsentPhoto(null);
          onSuccess?.(savedMember);
        },
        onError: error => {
          if (FILE_ERROR_STATUSES.includes(error.status)) {
            setUnsentPhoto(null);
          }
        },
      },
    );

  const replaceUnsentPhoto = photo => {
    setUnsentPhoto(photo);
    uploading.reset();
    removal.reset();
  };

  const pickPhoto = photo => {
    replaceUnsentPhoto(photo);
    if (member) {
      uploadPhoto(member.id, photo);
    }
  };

  const removePhoto = async () => {
    replaceUnsentPhoto(null);
    if (member?.photoUrl && (await confirmAdult())) {
      removal.mutate(member.id, {
        onSuccess: () =>
          showToast(`Photo deleted. ${member.name} keeps the same look.`),
      });
    }
  };

  return {
    unsentPhoto,
    hasPhoto: Boolean(unsentPhoto || member?.photoUrl),
    error: getErrorMessage(uploading.error ?? removal.error),
    isPending: uploading.isPending || removal.isPending,
    pick: pickPhoto,
    remove: removePhoto,
    upload: (castId, onSuccess) => uploadPhoto(castId, unsentPhoto, onSuccess),
  };
};
