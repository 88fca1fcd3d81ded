"""Secrets, HTTPS and cross-origin access."""

import secrets

from corsheaders.defaults import default_headers, default_methods

from config.settings.environment import env

# Only management commands ever run with the random key: see config.startup.
SECRET_KEY = env.str("SECRET_KEY", default="") or secrets.token_urlsafe(50)
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[])

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_METHODS = [*default_methods, "HEAD"]
CORS_ALLOW_HEADERS = [
    *default_headers,
    "range",
    "tus-resumable",
    "upload-length",
    "upload-metadata",
    "upload-offset",
    "x-device-id",
]
CORS_EXPOSE_HEADERS = [
    "accept-ranges",
    "content-range",
    "location",
    "retry-after",
    "tus-resumable",
    "upload-expires",
    "upload-length",
    "upload-offset",
]
