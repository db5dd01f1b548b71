from unittest.mock import patch

import pytest

from dev.fixture_engines import FixtureTranscriber
from engines.transcription import interface
from tests.support.inspection import get_error, list_files


def upload_recording(parent, audio=b"audio"):
    return parent.upload("/transcribe", "audio", audio, "idea.m4a")


def test_recogniser_gets_only_this_accounts_names(parent, other_parent):
    parent.create_member(name="Zoë")
    other_parent.create_member(name="Theo")

    assert upload_recording(parent).json() == {"text": "a story about Zoë"}


def test_recording_is_not_stored(parent, media_root):
    upload_recording(parent)

    assert list_files(media_root) == []


@pytest.mark.parametrize(
    ("engine_error", "expected"),
    [
        (interface.InvalidAudioError, (400, "audio_invalid")),
        (interface.RecordingTooLongError, (400, "audio_too_long")),
        (interface.NoSpeechError, (422, "no_speech")),
    ],
)
def test_each_unusable_recording_has_its_own_error(parent, engine_error, expected):
    with patch.object(FixtureTranscriber, "transcribe_audio", side_effect=engine_error):
        assert get_error(upload_recording(parent)) == expected


def test_recording_above_ten_megabytes_is_refused(parent):
    assert get_error(upload_recording(parent, bytes(10 * 1024 * 1024 + 1))) == (
        413,
        "payload_too_large",
    )
