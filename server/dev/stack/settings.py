"""Development settings with the production log format, which the fault tests inspect."""

from dev import settings as development
from dev.settings import *  # noqa: F403

LOGGING = development.production.LOGGING  # type: ignore[attr-defined]
