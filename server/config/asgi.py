import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from common.middleware import BodySizeLimitMiddleware
from config.startup import exit_if_misconfigured

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
exit_if_misconfigured()
http_application = BodySizeLimitMiddleware(get_asgi_application())

application = ProtocolTypeRouter({"http": http_application})
