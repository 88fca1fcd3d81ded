"""Local development: plain HTTP, no secrets, mail on the console."""

import warnings

from config.settings import *
from config.settings.environment import env

# A development container often has no other user than root.
warnings.filterwarnings("ignore", message="You're running the worker with superuser privileges")

MISSING_ENVIRONMENT_VARIABLES = []
SECRET_KEY = "development-only-key-that-keeps-tokens-valid-across-restarts"
# A phone or an emulator reaches this machine under an address that is not known in advance.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
# The standard formatter, which prints the messages of exceptions.
LOGGING = {**LOGGING, "formatters": {"default": {"format": LOG_FORMAT}}}

vars().update(env.email_url("EMAIL_URL", default="consolemail://"))
DOWNLOAD_MODELS = env.bool("DOWNLOAD_MODELS", default=True)
RECEIPT_VERIFIER = "dev.receipts.verify_fake_receipt"
