import { useEffect, useReducer } from 'react';

/**
 * Returns the whole seconds left until `endTime` (epoch milliseconds). It reads the clock, so it
 * stays right after timers were suspended in the background.
 */
export const useCountdown = endTime => {
  const [tickCount, incrementTickCount] = useReducer(count => count + 1, 0);
  const secondsLeft = Math.max(0, Math.ceil((endTime - Date.now()) / 1000));

  useEffect(() => {
    if (secondsLeft === 0) {
      return undefined;
    }
    const timer = setTimeout(
      incrementTickCount,
      (endTime - Date.now()) % 1000 || 1000,
    );
    return () => clearTimeout(timer);
  }, [endTime, secondsLeft, tickCount]);

  return secondsLeft;
};
