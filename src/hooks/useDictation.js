import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../app/contexts/ServicesContext';
import { MAX_RECORDING_DURATION_MS } from '../config/stories';
import { createEmitter } from '../utils/createEmitter';

const PROBLEMS_BY_PERMISSION = {
  denied: 'microphoneDenied',
  blocked: 'microphoneBlocked',
};

/**
 * Records speech and calls `onTranscript(text)`. A recording also finishes at the time limit, when
 * the app is inactive and when the screen loses focus. `status` is `idle`, `starting`, `recording` or
 * `transcribing`. `problem` is `microphoneDenied`, `microphoneBlocked` or `recordingFailed`, and
 * `error` is that of a failed transcription, whose recording `retry` sends again.
 */
export const useDictation = onTranscript => {
  const { api, createAudioRecorder, keepAwake, permissions } = useServices();
  const [recorder] = useState(createAudioRecorder);
  const [progress] = useState(createEmitter);
  const [recorderStatus, setRecorderStatus] = useState('idle');
  const [problem, setProblem] = useState(null);
  // Refs, because progress events and the permission prompt outlast a render.
  const isRecording = useRef(false);
  const isFocused = useRef(true);

  const transcription = useMutation({
    mutationFn: uploadPart => api.outlines.transcribeIdea(uploadPart),
    onSuccess: ({ text }) => onTranscript(text),
  });
  const { mutate: transcribe } = transcription;

  const stopRecording = useCallback(
    async ({ isDiscarded }) => {
      if (!isRecording.current) {
        return;
      }
      isRecording.current = false;
      keepAwake.deactivate();
      try {
        const { uploadPart } = await recorder.stop();
        if (!isDiscarded) {
          transcribe(uploadPart);
        }
      } catch {
        setProblem(isDiscarded ? null : 'recordingFailed');
      }
      setRecorderStatus('idle');
    },
    [keepAwake, recorder, transcribe],
  );
  const finish = useCallback(
    () => stopRecording({ isDiscarded: false }),
    [stopRecording],
  );
  const cancel = () => stopRecording({ isDiscarded: true });

  const start = async () => {
    setProblem(null);
    transcription.reset();
    setRecorderStatus('starting');
    try {
      const permission = await permissions.requestPermission('microphone');
      if (permission !== 'granted') {
        setProblem(PROBLEMS_BY_PERMISSION[permission]);
        setRecorderStatus('idle');
        return;
      }
      await recorder.start({ onProgress: progress.emit });
    } catch {
      setProblem('recordingFailed');
      setRecorderStatus('idle');
      return;
    }
    isRecording.current = true;
    keepAwake.activate();
    setRecorderStatus('recording');
    // The parent may have left meanwhile. Android pauses the time limit in the background.
    if (!isFocused.current || AppState.currentState === 'background') {
      cancel();
    }
  };

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
        finish();
      };
    }, [finish]),
  );

  // Not before recording starts, because the permission prompt also leaves the `active` state.
  useEffect(() => {
    if (recorderStatus !== 'recording') {
      return undefined;
    }
    // A timer, because iOS stops reporting progress after an interruption.
    const timer = setTimeout(finish, MAX_RECORDING_DURATION_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        finish();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [finish, recorderStatus]);

  return {
    status: transcription.isPending ? 'transcribing' : recorderStatus,
    problem,
    error: transcription.error,
    start,
    finish,
    cancel,
    retry: () => transcribe(transcription.variables),
    subscribeToProgress: progress.subscribe,
    openSettings: permissions.openSettings,
  };
};
