"""Access to private media. Every file of an account lies under that account's directory."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage


class StorageError(OSError):
    """The storage backend failed."""


def get_account_directory(user_id: UUID) -> str:
    return f"accounts/{user_id}"


def save_file(path: str, content: bytes) -> None:
    with _convert_backend_errors():
        default_storage.save(path, ContentFile(content))


def read_file(path: str) -> bytes:
    """Raises `FileNotFoundError` if `path` does not exist."""
    with _convert_backend_errors(), default_storage.open(path) as file:
        content: bytes = file.read()
        return content


def delete_directory(directory: str) -> None:
    with _convert_backend_errors():
        default_storage.delete_directory(directory)  # type: ignore[attr-defined]


@contextmanager
def _convert_backend_errors() -> Iterator[None]:
    try:
        yield
    except FileNotFoundError:
        raise
    except (OSError, BotoCoreError, ClientError) as error:
        raise StorageError("The storage backend failed") from error
