import { act, screen } from '@testing-library/react-native';
import {
  CONNECTION_FAILURE,
  createErrorResponse,
} from '../../support/fakeServer';
import { queryControl } from '../../support/queries';
import {
  advanceTime,
  fillField,
  pressControl,
  waitUntilSettled,
} from '../../support/renderApp';
import { getIdeaInput, IDEA_TEXT, renderIdea } from '../../support/stories';

const TRANSCRIBE_ROUTE = 'POST /transcribe';
const TRANSCRIPT = 'A dragon bakes a cake';

let app;
let recorder;

const startRecording = () => pressControl('Say your idea');

const recordIdea = async () => {
  await startRecording();
  await pressControl('Done');
};

const reportProgress = async (durationMs, level) => {
  await act(async () => recorder.recording.onProgress({ durationMs, level }));
  await waitUntilSettled();
};

beforeEach(async () => {
  app = await renderIdea();
  recorder = app.adapters.audioRecorder;
});

test('the transcript follows the typed text', async () => {
  await fillField('Story idea', IDEA_TEXT);
  await recordIdea();

  expect(getIdeaInput()).toHaveDisplayValue(`${IDEA_TEXT}. ${TRANSCRIPT}`);
});

test('a recording shows its duration and level', async () => {
  await startRecording();
  await reportProgress(7400, 1);

  expect(screen.getByText('0:07 of 1:00')).toBeOnTheScreen();
  const bars = screen.getAllByTestId('level-bar', {
    includeHiddenElements: true,
  });
  expect(bars[0]).toHaveStyle({ height: 56 });
});

test('Next is disabled while recording', async () => {
  await startRecording();

  expect(queryControl('Next · free')).toBeDisabled();
});

test('a recording finishes at 60 s', async () => {
  await startRecording();
  await advanceTime(60_000);
  await waitUntilSettled();

  expect(getIdeaInput()).toHaveDisplayValue(TRANSCRIPT);
});

test('a recording finishes when a phone call makes the app inactive', async () => {
  await startRecording();
  await app.setAppState('inactive');
  await waitUntilSettled();

  expect(getIdeaInput()).toHaveDisplayValue(TRANSCRIPT);
});

test('closing the screen releases the microphone and lets the screen sleep', async () => {
  await startRecording();
  await pressControl('Close');

  expect(recorder.recording).toBeNull();
  expect(app.adapters.keepAwake.isActive).toBe(false);
});

describe('while the recorder starts', () => {
  let grantPermission;

  beforeEach(async () => {
    app.adapters.permissions.requestPermission.mockReturnValue(
      new Promise(resolve => {
        grantPermission = () => act(async () => resolve('granted'));
      }),
    );
    await startRecording();
  });

  test('Next is disabled', () => {
    expect(queryControl('Next · free')).toBeDisabled();
  });

  test('closing the screen leaves the microphone off', async () => {
    await pressControl('Close');
    await grantPermission();

    expect(recorder.recording).toBeNull();
  });

  test('leaving the app leaves the microphone off', async () => {
    await app.setAppState('background');
    await grantPermission();

    expect(recorder.recording).toBeNull();
  });
});

test('a discarded recording is not sent', async () => {
  await startRecording();
  await pressControl('Discard recording');

  expect(recorder.recording).toBeNull();
  expect(app.server.getRequests(TRANSCRIBE_ROUTE)).toHaveLength(0);
});

test('silence shows a notice', async () => {
  app.server.setHandler(
    TRANSCRIBE_ROUTE,
    createErrorResponse(422, 'no_speech'),
  );
  await recordIdea();

  expect(screen.getByText(/didn't hear anything/)).toBeOnTheScreen();
});

test('a recording can be sent again after a connection failure', async () => {
  const endOutage = app.server.setHandler(TRANSCRIBE_ROUTE, CONNECTION_FAILURE);
  await recordIdea();
  endOutage();
  await pressControl('Send again');

  expect(getIdeaInput()).toHaveDisplayValue(TRANSCRIPT);
});

test.each(['start', 'stop'])(
  'a recorder that fails to %s shows a notice',
  async methodName => {
    recorder[methodName].mockRejectedValue(new Error('The microphone is busy'));
    await (methodName === 'start' ? startRecording() : recordIdea());

    expect(screen.getByText(/couldn't record that/)).toBeOnTheScreen();
  },
);

test('a denied microphone shows a notice and keeps the typed text', async () => {
  app.adapters.permissions.requestPermission.mockResolvedValue('denied');
  await fillField('Story idea', IDEA_TEXT);
  await startRecording();

  expect(screen.getByText(/can't use the microphone/)).toBeOnTheScreen();
  expect(getIdeaInput()).toHaveDisplayValue(IDEA_TEXT);
});

test('a blocked microphone offers the system settings', async () => {
  app.adapters.permissions.requestPermission.mockResolvedValue('blocked');
  await startRecording();
  await pressControl('Open Settings');

  expect(app.adapters.permissions.openSettings).toHaveBeenCalled();
});
