import subprocess
import tempfile
from concurrent.futures import ThreadPoolExecutor

import pytest
from moonshine_voice import get_assets_path

from engines.narration.flite import FliteNarrator
from engines.transcription.interface import (
    MAX_RECORDING_SECONDS,
    InvalidAudioError,
    NoSpeechError,
    RecordingTooLongError,
    TranscriptionRequest,
)
from engines.transcription.transcriber import LocalTranscriber, join_segments

# A person reads the opening of "A Tale of Two Cities".
SPEECH_INPUT = ("-t", "5", "-i", get_assets_path() / "two_cities.wav")
EXPECTED_PHRASE = "the best of times"


@pytest.fixture
def create_recording(tmp_path):
    """Encodes as phones do: 48 kHz stereo AAC, with the MP4 index at the end."""

    def encode_input(*arguments, file_name="recording.m4a"):
        path = tmp_path / file_name
        command = ["ffmpeg", "-v", "error", "-y", *arguments, "-ar", "48000", "-ac", "2", path]
        subprocess.run(command, check=True)
        return path.read_bytes()

    return encode_input


def transcribe_audio(audio, **options):
    return LocalTranscriber().transcribe_audio(TranscriptionRequest(audio, **options))


@pytest.mark.parametrize("file_name", ["ios.m4a", "android.mp4"])
def test_phone_recording_is_transcribed(create_recording, file_name):
    assert EXPECTED_PHRASE in transcribe_audio(create_recording(*SPEECH_INPUT, file_name=file_name))


def test_quiet_recording_is_transcribed(create_recording):
    audio = create_recording(*SPEECH_INPUT, "-af", "volume=-35dB")
    assert EXPECTED_PHRASE in transcribe_audio(audio)


def test_transcript_uses_the_cast_spelling():
    audio = FliteNarrator().narrate_text("A story about Sophia and her dog.", "ash").audio
    assert "Sofía" in transcribe_audio(audio, names=("Sofía",))


def test_concurrent_recordings_get_their_own_transcripts(create_recording):
    recordings = [
        create_recording(*SPEECH_INPUT),
        FliteNarrator().narrate_text("A dragon lives in the garden.", "ash").audio,
    ]
    requests = [TranscriptionRequest(audio) for audio in recordings]
    with ThreadPoolExecutor() as executor:
        first, second = executor.map(LocalTranscriber().transcribe_audio, requests)
    assert (EXPECTED_PHRASE in first, "garden" in second) == (True, True)


@pytest.mark.parametrize(
    "source", ["anullsrc", "anoisesrc=color=pink:amplitude=0.1:seed=1", "sine=440"]
)
def test_recording_without_speech_raises_no_speech_error(create_recording, source):
    audio = create_recording("-f", "lavfi", "-t", "3", "-i", source)
    with pytest.raises(NoSpeechError):
        transcribe_audio(audio)


def test_overlong_recording_raises_too_long_error(create_recording):
    audio = create_recording("-f", "lavfi", "-t", str(MAX_RECORDING_SECONDS + 1), "-i", "anullsrc")
    with pytest.raises(RecordingTooLongError):
        transcribe_audio(audio)


@pytest.mark.parametrize("audio", [b"", b"This is not audio."])
def test_non_audio_raises_invalid_audio_error(audio):
    with pytest.raises(InvalidAudioError):
        transcribe_audio(audio)


def test_truncated_recording_raises_invalid_audio_error(create_recording):
    audio = create_recording(*SPEECH_INPUT)
    with pytest.raises(InvalidAudioError):
        transcribe_audio(audio[: len(audio) // 2])


def test_video_without_audio_raises_invalid_audio_error(create_recording):
    video = create_recording("-f", "lavfi", "-t", "0.2", "-i", "color", file_name="video.mp4")
    with pytest.raises(InvalidAudioError):
        transcribe_audio(video)


def test_playlist_raises_invalid_audio_error(create_recording, monkeypatch, tmp_path):
    create_recording(*SPEECH_INPUT, file_name="other.m4a")
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    with pytest.raises(InvalidAudioError):
        transcribe_audio(b"ffconcat version 1.0\nfile other.m4a\n")


def test_recording_is_not_kept(create_recording, monkeypatch, tmp_path_factory):
    audio = create_recording(*SPEECH_INPUT)
    temporary_directory = tmp_path_factory.mktemp("temporary")
    monkeypatch.setattr(tempfile, "tempdir", str(temporary_directory))
    transcribe_audio(audio)
    assert list(temporary_directory.iterdir()) == []


def test_segments_without_words_are_dropped():
    assert join_segments(["?", "A dragon.", ""]) == "A dragon."


def test_doubled_punctuation_is_removed():
    assert join_segments(["In short,, a dragon."]) == "In short, a dragon."
