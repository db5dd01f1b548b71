import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# These modules import models, which requires the app registry that the call above populates.
from accounts.consumers import UpdatesConsumer  # noqa: E402
from common.engines import preload_engines  # noqa: E402
from common.request_size import RequestSizeLimit  # noqa: E402

preload_engines()

application = ProtocolTypeRouter(
    {
        "http": RequestSizeLimit(http_application),
        "websocket": URLRouter([path("ws/updates", UpdatesConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
