from collections.abc import Collection, Mapping

from common.engines import get_moderator
from common.errors import FlaggedError


def require_suitable_text(
    text_by_field: Mapping[str, str], *, allowed_names: Collection[str]
) -> None:
    """Raise `FlaggedError`, naming each field in `text_by_field` that moderation flags."""
    moderator = get_moderator()
    flagged_fields = {
        field: [FlaggedError.message]
        for field, text in text_by_field.items()
        if moderator.is_flagged(text, allowed_names)
    }
    if flagged_fields:
        raise FlaggedError(fields=flagged_fields)
