import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import AdultCheckSheet from '../../screens/shared/AdultCheckSheet';

const ADULT_CHECK_VALIDITY_MS = 5 * 60 * 1000;

const AdultCheckContext = createContext(null);

export const AdultCheckProvider = ({ children }) => {
  const [request, setRequest] = useState(null);
  const validUntilTime = useRef(0);

  const confirmAdult = useCallback(
    async () =>
      Date.now() < validUntilTime.current ||
      new Promise(resolve => setRequest({ resolve })),
    [],
  );

  const finishCheck = hasPassed => {
    if (hasPassed) {
      validUntilTime.current = Date.now() + ADULT_CHECK_VALIDITY_MS;
    }
    request?.resolve(hasPassed);
    setRequest(null);
  };

  return (
    <AdultCheckContext value={confirmAdult}>
      {children}
      <AdultCheckSheet
        isVisible={request !== null}
        onPass={() => finishCheck(true)}
        onClose={() => finishCheck(false)}
      />
    </AdultCheckContext>
  );
};

/**
 * Returns `confirmAdult`, which asks an arithmetic question and resolves to whether it was
 * answered. A correct answer is remembered for five minutes.
 * @returns {() => Promise<boolean>}
 */
export const useAdultCheck = () => useContext(AdultCheckContext);
