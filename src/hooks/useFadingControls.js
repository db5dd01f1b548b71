import { useEffect, useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';

const FADE_DELAY_MS = 3000;

/**
 * Controls that fade 3 s after the last `showControls`. They stay while `canFade` is false,
 * and while a screen reader is on, which would lose its focus with them.
 */
export const useFadingControls = canFade => {
  const { screenReader } = useServices();
  // A new object on each interaction restarts the timer.
  const [controls, setControls] = useState({ isShown: true });
  if (!canFade && !controls.isShown) {
    setControls({ isShown: true });
  }

  useEffect(() => {
    if (!canFade || !controls.isShown) {
      return undefined;
    }
    const timer = setTimeout(async () => {
      if (!(await screenReader.isEnabled())) {
        setControls({ isShown: false });
      }
    }, FADE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canFade, controls, screenReader]);

  return {
    areControlsShown: controls.isShown,
    showControls: () => setControls({ isShown: true }),
    toggleControls: () => setControls({ isShown: !controls.isShown }),
  };
};
