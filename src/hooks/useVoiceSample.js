import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../app/contexts/ServicesContext';
import { useToast } from '../app/contexts/ToastContext';
import { queryKeys } from '../config/queryKeys';

/** Plays one voice's sample at a time at `speed`. Playback stops when the caller unmounts. */
export const useVoiceSample = speed => {
  const { createAudioPlayer } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [player] = useState(createAudioPlayer);
  const [playingVoice, setPlayingVoice] = useState(null);

  useEffect(() => {
    if (!playingVoice) {
      return undefined;
    }
    let isCurrent = true;
    const finishSample = () => setPlayingVoice(null);
    const playUrl = url =>
      player.play(url, {
        speed,
        onEnd: finishSample,
        onInterrupt: finishSample,
      });

    // The signed URL may have expired while the screen was open.
    const playWithNewUrl = async () => {
      await queryClient.refetchQueries({ queryKey: queryKeys.voices });
      if (isCurrent) {
        const voices = queryClient.getQueryData(queryKeys.voices);
        await playUrl(
          voices.find(({ id }) => id === playingVoice.id).sampleUrl,
        );
      }
    };

    playUrl(playingVoice.sampleUrl)
      .catch(playWithNewUrl)
      .catch(() => {
        if (isCurrent) {
          finishSample();
          showToast(
            "We couldn't play that sample. Please try again.",
            'danger',
          );
        }
      });
    return () => {
      isCurrent = false;
      player.stop();
    };
  }, [player, playingVoice, queryClient, showToast, speed]);

  return {
    playingVoiceId: playingVoice?.id ?? null,
    toggleSample: voice =>
      setPlayingVoice(playingVoice?.id === voice.id ? null : voice),
  };
};
