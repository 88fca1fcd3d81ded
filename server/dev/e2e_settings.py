"""End-to-end tests, in which every client has the same address."""

from dev.settings import *

DOWNLOAD_MODELS = False
HOURLY_RATE_LIMITS = dict.fromkeys(HOURLY_RATE_LIMITS, 100_000)
TRANSLATOR_FACTORY = "dev.translator.TaggingTranslator"
