"""The models that jobs and the data commands use."""

from pathlib import Path

from config.settings.environment import DATA_DIRECTORY, env

MODEL_DIRECTORY = Path(env.str("MODEL_DIRECTORY", default=str(DATA_DIRECTORY / "models")))
DOWNLOAD_MODELS = env.bool("DOWNLOAD_MODELS", default=False)

# The installed Tesseract models that read scanned pages, such as "eng+deu".
OCR_LANGUAGES = env.str("OCR_LANGUAGES", default="eng")

LANGUAGE_MODEL_URL = env.str("LANGUAGE_MODEL_URL", default="") or None
LANGUAGE_MODEL_NAME = env.str("LANGUAGE_MODEL_NAME", default="llama3.1")

STAGE_HANDLERS = "processing.handlers.HANDLERS"
TRANSLATOR_FACTORY = "processing.languages.translator.create_neural_translator"
WARM_UP_WORKERS = True
# A step whose worker has been silent for this long is given to another worker.
STEP_LEASE_SECONDS = 20
