import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

from common.middleware import BodySizeLimitMiddleware
from config.startup import exit_if_misconfigured

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
exit_if_misconfigured()
http_application = BodySizeLimitMiddleware(get_asgi_application())

# Models can be imported only after `get_asgi_application` has set Django up.
from processing.consumers import EventConsumer  # noqa: E402

websocket_application = URLRouter([path("events", EventConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
