"""Downloads of the optional models from their makers.

    create_translator(model_directory=, download_urls=) -> Translator      `download_urls=None` downloads nothing
    install_english_model(model_directory, download_urls)
    install_multilingual_model(model_directory, download_urls)
    install_translation_pair(pair, model_directory, download_urls)

`download_urls` is the MODEL_DOWNLOAD_URLS setting. Each `install_` function does nothing if its model is present.
Otherwise it verifies checksums, tries the model on a sample and moves it into place atomically, or raises
`DownloadError` and leaves nothing behind.
"""

from model_files.installation import DownloadError
from model_files.speech_models import install_english_model, install_multilingual_model
from model_files.translation_models import create_translator, install_translation_pair

__all__ = [
    "DownloadError",
    "create_translator",
    "install_english_model",
    "install_multilingual_model",
    "install_translation_pair",
]
