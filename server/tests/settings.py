"""Development settings with fixture engines and no Redis."""

from dev.settings import *  # noqa: F403

ALLOWED_HOSTS = ["testserver"]
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"

WRAPPED_WRITER_ENGINE = "dev.fixture_engines.FixtureWriter"
MODERATOR_ENGINE = "dev.fixture_engines.FixtureModerator"
ILLUSTRATOR_ENGINE = "dev.fixture_engines.FixtureIllustrator"
NARRATOR_ENGINE = "dev.fixture_engines.FixtureNarrator"
TRANSCRIBER_ENGINE = "dev.fixture_engines.FixtureTranscriber"
APPEARANCE_ANALYZER_ENGINE = "dev.fixture_engines.FixtureAppearanceAnalyzer"
