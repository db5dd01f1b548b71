import { useEffect, useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';

/** A toggle that lowers the brightness. The level is restored while `isVisible` is false. */
export const useSleepDim = isVisible => {
  const { brightness } = useServices();
  const [isDimmed, setIsDimmed] = useState(false);

  useEffect(() => {
    if (!isDimmed || !isVisible) {
      return undefined;
    }
    brightness.dim();
    return () => {
      brightness.restore();
    };
  }, [brightness, isDimmed, isVisible]);

  return { isDimmed, toggleDim: () => setIsDimmed(!isDimmed) };
};
