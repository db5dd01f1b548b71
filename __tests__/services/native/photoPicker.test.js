import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickPhoto } from '../../../src/services/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///a.png', fileName: 'a.png', type: 'image/png' };

test('returns a gallery photo as a FormData part', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
  expect(await pickPhoto('gallery')).toEqual({
    uri: ASSET.uri,
    uploadPart: { uri: ASSET.uri, name: 'a.png', type: 'image/png' },
  });
});

test('asks the picker to resize to 1024 px', async () => {
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  await pickPhoto('camera');
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1024, maxHeight: 1024 }),
  );
});

test('returns null when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await pickPhoto('camera')).toBeNull();
});

test('rejects when the picker resolves with an errorCode', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(pickPhoto('camera')).rejects.toThrow('camera_unavailable');
});
