import { StatusBar, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFadingControls } from '../../hooks/useFadingControls';
import { usePlayback } from '../../hooks/usePlayback';
import { useSavePageIndex } from '../../hooks/useReadingPosition';
import { useSleepDim } from '../../hooks/useSleepDim';
import { colors } from '../../ui/stylesheets/theme';
import EndPanel from './EndPanel';
import PagePager from './PagePager';
import StoryPanel from './StoryPanel';
import TopControls from './TopControls';

/** Plays `pages` full screen. `missingPageFallback` covers a page that failed to download. */
const BookPlayer = ({
  bookId,
  heroName,
  pages,
  initialPageIndex,
  speed,
  isVisible,
  missingPageFallback,
  onClose,
}) => {
  const playback = usePlayback({ pages, initialPageIndex, speed, isVisible });
  const { pageIndex, isRunning, dispatch } = playback;
  const page = pages[pageIndex];
  const hasEnded = playback.phase === 'ended';
  const { isDimmed, toggleDim } = useSleepDim(isVisible);
  const { areControlsShown, showControls, toggleControls } =
    useFadingControls(isRunning);

  useSavePageIndex(bookId, hasEnded ? 0 : pageIndex);
  useAnnouncement(hasEnded ? 'The End' : null);

  const handleControl = type => {
    showControls();
    dispatch({ type });
  };

  if (!page && missingPageFallback) {
    return missingPageFallback;
  }
  return (
    <View
      style={styles.player}
      onAccessibilityEscape={onClose}
      onMagicTap={() => handleControl(isRunning ? 'pause' : 'play')}
    >
      <StatusBar hidden={isVisible} animated />
      <PagePager
        pages={pages}
        pageIndex={pageIndex}
        isDrifting={isRunning}
        onSelectPage={index =>
          dispatch({ type: 'selectPage', pageIndex: index })
        }
        onPress={toggleControls}
      />
      {hasEnded ? (
        <EndPanel
          heroName={heroName}
          onClose={onClose}
          onRestart={() => handleControl('restart')}
        />
      ) : (
        <>
          <TopControls
            isShown={areControlsShown}
            isAutoTurnOn={playback.isAutoTurnOn}
            isDimmed={isDimmed}
            onClose={onClose}
            onToggleAutoTurn={() => handleControl('toggleAutoTurn')}
            onToggleDim={() => {
              showControls();
              toggleDim();
            }}
          />
          <StoryPanel
            page={page}
            playback={playback}
            areControlsShown={areControlsShown}
            onControl={handleControl}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  player: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.backgroundTop,
  },
});

export default BookPlayer;
