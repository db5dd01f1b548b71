import { useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';

/**
 * `pickPhoto(source)` resolves to the photo, or to null when it is cancelled or sets `problem`:
 * `cameraDenied`, `cameraBlocked` (only the system settings can allow it) or `failed`.
 */
export const usePhotoPicker = () => {
  const { permissions, photoPicker } = useServices();
  const [problem, setProblem] = useState(null);

  const pickPhoto = async source => {
    setProblem(null);
    try {
      const permission =
        source === 'camera'
          ? await permissions.requestPermission('camera')
          : 'granted';
      if (permission === 'granted') {
        return await photoPicker.pickPhoto(source);
      }
      setProblem(permission === 'blocked' ? 'cameraBlocked' : 'cameraDenied');
    } catch {
      setProblem('failed');
    }
    return null;
  };

  return {
    pickPhoto,
    problem,
    clearProblem: () => setProblem(null),
    openSettings: permissions.openSettings,
  };
};
