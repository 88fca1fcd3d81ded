"""Development without speech or translation models."""

from dev.settings import *

DOWNLOAD_MODELS = False
STAGE_HANDLERS = "dev.stub_pipeline.HANDLERS"
TRANSLATOR_FACTORY = "dev.translator.TaggingTranslator"
WARM_UP_WORKERS = False
