import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { motion } from '../../ui/stylesheets/theme';

// iOS dismisses a modal asynchronously, and refuses to present the next one until it has.
const PRESENTATION_DELAY_MS = 60;

const SheetStackContext = createContext(null);

/** Presents one sheet at a time, the one opened last, since iOS cannot present sibling modals. */
export const SheetStackProvider = ({ children }) => {
  const [visibleIds, setVisibleIds] = useState([]);
  const [presentedId, setPresentedId] = useState(null);
  const topId = visibleIds.at(-1) ?? null;

  useEffect(() => {
    if (presentedId === topId) {
      return undefined;
    }
    const timer =
      presentedId === null
        ? setTimeout(() => setPresentedId(topId), PRESENTATION_DELAY_MS)
        : setTimeout(() => setPresentedId(null), motion.exitDurationMs);
    return () => clearTimeout(timer);
  }, [presentedId, topId]);

  const stack = useMemo(
    () => ({ topId, presentedId, setVisibleIds }),
    [topId, presentedId],
  );
  return <SheetStackContext value={stack}>{children}</SheetStackContext>;
};

/** `isPresented` is true while the sheet's modal is mounted; `isOpen` turns false as it starts to exit. */
export const useSheetPresentation = isVisible => {
  const id = useId();
  const { topId, presentedId, setVisibleIds } = useContext(SheetStackContext);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    setVisibleIds(ids => [...ids, id]);
    return () => setVisibleIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, isVisible, setVisibleIds]);

  return { isPresented: presentedId === id, isOpen: topId === id };
};
