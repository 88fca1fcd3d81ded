"""pytest. The test database is `test_` followed by the name in DATABASE_URL, and Redis is not used."""

from dev.settings import *

DOWNLOAD_MODELS = False
LANGUAGE_MODEL_URL = None

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

REST_FRAMEWORK = {**REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
