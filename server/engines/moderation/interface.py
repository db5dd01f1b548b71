"""The child-safety check."""

from collections.abc import Collection
from typing import Protocol


class Moderator(Protocol):
    def is_flagged(self, text: str, allowed_names: Collection[str] = ()) -> bool:
        """Return True if `text` is unsuitable for a child's book.

        `allowed_names` are the family's names, which are read as names wherever they occur.
        """
