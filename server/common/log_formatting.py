import logging
import re
import traceback
from typing import Any

MEDIA_URL_TOKEN = re.compile(r"(/media/\w+/)[^/\s]+")


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, which can quote users' text, and the tokens of media URLs."""

    def format(self, record: logging.LogRecord) -> str:
        # Celery interpolates the exception's repr into its own failure message.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": "an exception"}
        return MEDIA_URL_TOKEN.sub(r"\1[redacted]", super().format(record))

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        lines: list[str] = []
        exception: BaseException | None = exc_info[1]
        while exception:
            lines.append(f"{type(exception).__module__}.{type(exception).__qualname__}\n")
            lines += traceback.format_tb(exception.__traceback__)
            exception = exception.__cause__
        return "".join(lines).rstrip()
