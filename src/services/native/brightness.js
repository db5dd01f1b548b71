import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';

const DIMMED_LEVEL = 0.05;
// Android reports and accepts this level for "follow the system setting".
const SYSTEM_LEVEL = -1;

/** Lowers the screen's brightness, and restores the level that it had before. */
export const createBrightness = () => {
  // A promise, so that a restore that follows at once still runs last.
  let savedLevel = null;

  return {
    dim: async () => {
      savedLevel ??= getBrightnessLevel();
      const level = await savedLevel;
      await setBrightnessLevel(
        level === SYSTEM_LEVEL ? DIMMED_LEVEL : Math.min(level, DIMMED_LEVEL),
      );
    },

    restore: async () => {
      const level = savedLevel;
      savedLevel = null;
      if (level) {
        await setBrightnessLevel(await level);
      }
    },
  };
};
