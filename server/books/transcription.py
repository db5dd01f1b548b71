from uuid import UUID

from books.errors import AudioInvalidError, AudioTooLongError, SpeechMissingError
from cast.services import list_members
from common.database import release_connection
from common.engines import get_transcriber, get_writer
from engines.transcription import interface


def transcribe_idea(*, user_id: UUID, audio: bytes) -> str:
    names = tuple(list_members(user_id=user_id).values_list("name", flat=True))
    request = interface.TranscriptionRequest(audio, names, get_writer().get_vocabulary())
    release_connection()
    try:
        return get_transcriber().transcribe_audio(request)
    except interface.InvalidAudioError as error:
        raise AudioInvalidError from error
    except interface.RecordingTooLongError as error:
        raise AudioTooLongError from error
    except interface.NoSpeechError as error:
        raise SpeechMissingError from error
