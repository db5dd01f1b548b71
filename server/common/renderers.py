"""JSON with camelCase keys."""

from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework import renderers


class JSONRenderer(renderers.JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        content: bytes = super().render(camelize_keys(data), *args, **kwargs)
        return content


def camelize_keys(data: Any) -> Any:
    """Like the library's `camelize`, which runs a regular expression on every key of every row."""
    if isinstance(data, dict):
        return {_camelize_key(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [camelize_keys(item) for item in data]
    return data


@lru_cache(maxsize=1024)
def _camelize_key(key: str) -> str:
    return str(next(iter(camelize({key: None}))))
