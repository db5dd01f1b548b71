import { act, renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../src/app/contexts/ServicesContext';
import { usePlayback } from '../../src/hooks/usePlayback';
import { createFakeAdapters } from '../support/fakeAdapters';
import { buildPages } from '../support/fixtures';

jest.useFakeTimers();

const PAGES = buildPages().map(({ index, text, wordTimings }) => ({
  text,
  wordTimings,
  audioUri: `audio-${index}`,
}));

let adapters;
let player;
let hook;

const DEFAULT_PROPS = {
  pages: PAGES,
  initialPageIndex: 0,
  speed: 1,
  isVisible: true,
};

const renderPlayback = async props => {
  hook = await renderHook(usePlayback, {
    initialProps: { ...DEFAULT_PROPS, ...props },
    wrapper: ({ children }) => (
      <ServicesContext value={adapters}>{children}</ServicesContext>
    ),
  });
};
const updateProps = props => hook.rerender({ ...DEFAULT_PROPS, ...props });
const getState = () => hook.result.current;
const dispatch = (type, fields) =>
  act(() => getState().dispatch({ type, ...fields }));
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const endNarration = () => act(() => player.playback.onEnd());
const reportPosition = positionMs =>
  act(() => player.playback.onProgress(positionMs));

beforeEach(() => {
  adapters = createFakeAdapters();
  player = adapters.audioPlayer;
});

describe('turning pages', () => {
  test('turns 1.5 s after the audio ends', async () => {
    await renderPlayback();
    await endNarration();
    await advanceTime(1499);
    expect(getState().pageIndex).toBe(0);
    await advanceTime(1);
    expect(player.playback.uri).toBe('audio-1');
  });

  test('turns a page without audio after 8 s', async () => {
    await renderPlayback({
      pages: PAGES.with(0, { ...PAGES[0], audioUri: null }),
    });
    await advanceTime(7999);
    expect(getState().pageIndex).toBe(0);
    await advanceTime(1);
    expect(getState().pageIndex).toBe(1);
  });

  test('turns a page whose audio cannot be played after 8 s', async () => {
    player.play.mockRejectedValueOnce(new Error('Corrupt file'));
    await renderPlayback();
    await advanceTime(7999);
    expect(getState().pageIndex).toBe(0);
    await advanceTime(1);
    expect(getState().pageIndex).toBe(1);
  });

  test('stays on a finished page while auto-turn is off', async () => {
    await renderPlayback();
    await dispatch('toggleAutoTurn');
    await endNarration();
    await advanceTime(60000);
    expect(getState()).toMatchObject({ pageIndex: 0, isRunning: false });
  });

  test('Play continues from a finished page while auto-turn is off', async () => {
    await renderPlayback();
    await dispatch('toggleAutoTurn');
    await endNarration();
    await dispatch('play');
    expect(player.playback.uri).toBe('audio-1');
  });

  test('ends after the last page', async () => {
    await renderPlayback({ initialPageIndex: 2 });
    await endNarration();
    await advanceTime(1500);
    expect(getState()).toMatchObject({ phase: 'ended', pageIndex: 2 });
  });

  test('waits for a page that is still downloading', async () => {
    await renderPlayback({ pages: PAGES.with(1, null) });
    await dispatch('showNextPage');
    await advanceTime(60000);
    await updateProps({ pages: PAGES });
    expect(player.playback.uri).toBe('audio-1');
  });

  test('applies the speed on every page', async () => {
    await renderPlayback({ speed: 1.2 });
    await dispatch('showNextPage');
    expect(player.play.mock.calls.map(([, { speed }]) => speed)).toEqual([
      1.2, 1.2,
    ]);
  });
});

describe('pausing', () => {
  test('pausing during the 1.5 s wait keeps the page', async () => {
    await renderPlayback();
    await endNarration();
    await advanceTime(1000);
    await dispatch('pause');
    await advanceTime(60000);
    expect(getState().pageIndex).toBe(0);
  });

  test('resuming during the wait turns the page without repeating it', async () => {
    await renderPlayback();
    await endNarration();
    await dispatch('pause');
    await dispatch('play');
    await advanceTime(1500);
    expect(player.play.mock.calls.map(([uri]) => uri)).toEqual([
      'audio-0',
      'audio-1',
    ]);
  });

  test('resumes at the start of the interrupted word', async () => {
    await renderPlayback();
    await reportPosition(2400);
    await dispatch('pause');
    await dispatch('play');
    expect(player.playback.startMs).toBe(2000);
  });

  test('turning a page while paused plays nothing', async () => {
    await renderPlayback();
    await dispatch('pause');
    await dispatch('showNextPage');
    expect(player.playback).toBeNull();
  });

  test('a phone call pauses', async () => {
    await renderPlayback();
    await act(() => player.playback.onInterrupt());
    await advanceTime(60000);
    expect(getState()).toMatchObject({ pageIndex: 0, isPaused: true });
  });

  test('going to the background pauses until Play', async () => {
    await renderPlayback();
    await updateProps({ isVisible: false });
    await updateProps({ isVisible: true });
    expect(player.playback).toBeNull();
  });

  test('leaving stops the audio', async () => {
    await renderPlayback();
    await hook.unmount();
    expect(player.playback).toBeNull();
  });
});

describe('races and faults', () => {
  test('fast swipes stop each narration before the next starts', async () => {
    const overlaps = [];
    const startAudio = player.play.getMockImplementation();
    player.play.mockImplementation((...args) => {
      overlaps.push(player.playback);
      return startAudio(...args);
    });
    await renderPlayback();
    for (const pageIndex of [1, 2, 1]) {
      await dispatch('selectPage', { pageIndex });
    }
    expect(overlaps).toEqual([null, null, null, null]);
  });

  test.each([
    ['on the next page', [1]],
    ['after returning to its page', [1, 0]],
  ])('a late end event %s turns nothing', async (_, pageIndexes) => {
    await renderPlayback();
    const { onEnd } = player.playback;
    for (const pageIndex of pageIndexes) {
      await dispatch('selectPage', { pageIndex });
    }
    await act(() => onEnd());
    await advanceTime(1500);
    expect(getState().pageIndex).toBe(pageIndexes.at(-1));
  });

  test('a swipe during the wait cancels the automatic turn', async () => {
    await renderPlayback();
    await endNarration();
    await dispatch('selectPage', { pageIndex: 1 });
    await advanceTime(1500);
    expect(getState().pageIndex).toBe(1);
  });

  test('a player whose position stops advancing does not hang the story', async () => {
    await renderPlayback();
    for (let second = 0; second < 7; second++) {
      await act(() => player.playback?.onProgress(1200));
      await advanceTime(1000);
    }
    expect(getState().pageIndex).toBe(1);
  });

  test('a long narration that advances is not cut short', async () => {
    await renderPlayback();
    for (let second = 0; second < 60; second++) {
      await reportPosition(second * 1000);
      await advanceTime(1000);
    }
    expect(getState()).toMatchObject({ pageIndex: 0, phase: 'narrating' });
  });

  test('the arrival of another page does not restart the narration', async () => {
    await renderPlayback({ pages: PAGES.with(1, null) });
    await updateProps({ pages: PAGES });
    expect(player.play).toHaveBeenCalledTimes(1);
  });
});

describe('the screen', () => {
  test('stays awake between pages', async () => {
    await renderPlayback();
    await endNarration();
    expect(adapters.keepAwake.isActive).toBe(true);
  });

  test('may sleep while paused', async () => {
    await renderPlayback();
    await dispatch('pause');
    expect(adapters.keepAwake.isActive).toBe(false);
  });

  test('may sleep at The End', async () => {
    await renderPlayback({ initialPageIndex: 2 });
    await dispatch('showNextPage');
    expect(adapters.keepAwake.isActive).toBe(false);
  });

  test('stays awake while a page is downloading', async () => {
    await renderPlayback({ pages: PAGES.with(0, null) });
    expect(adapters.keepAwake.isActive).toBe(true);
  });

  test('may sleep once a page has not arrived for 2 minutes', async () => {
    await renderPlayback({ pages: PAGES.with(0, null) });
    await advanceTime(120_000);
    expect(adapters.keepAwake.isActive).toBe(false);
  });
});
