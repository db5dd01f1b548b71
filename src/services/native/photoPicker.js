import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1024,
  maxHeight: 1024,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

/**
 * Resolves to a resized photo, or to null when the user cancels. `uploadPart`
 * is a FormData value. Request the camera permission before source='camera'.
 * @param {'camera' | 'gallery'} source
 */
export const pickPhoto = async source => {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  // The library resolves for errors too.
  const { didCancel, errorCode, assets } = await launchPicker(PICKER_OPTIONS);
  if (errorCode) {
    throw new Error(`Picking from source=${source} failed: ${errorCode}`);
  }
  if (didCancel) {
    return null;
  }
  const [{ uri, fileName = 'photo.jpg', type = 'image/jpeg' }] = assets;
  return { uri, uploadPart: { uri, name: fileName, type } };
};
