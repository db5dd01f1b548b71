import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# These modules import models, which requires the app registry that the call above populates.
from accounts.consumers import UpdatesConsumer  # noqa: E402
from common.engines import preload_engines  # noqa: E402
from common.request_guard import RequestGuard  # noqa: E402

preload_engines()

websocket_routes = [
    path("ws/updates", UpdatesConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
application = ProtocolTypeRouter(
    {
        "http": RequestGuard(http_application),
        "websocket": URLRouter(websocket_routes),  # type: ignore[arg-type]
    }
)
