"""Where optional models are downloaded from. Mozilla asks production services to mirror its files."""

from config.settings.environment import env

MODEL_DOWNLOAD_URLS = {
    "moonshine": env.str(
        "MOONSHINE_MODEL_URL", default="https://download.moonshine.ai/model/small-streaming-en/quantized"
    ),
    "whisper": env.str("WHISPER_MODEL_URL", default="https://openaipublic.azureedge.net/main/whisper/models"),
    "translation_records": env.str(
        "TRANSLATION_RECORDS_URL",
        default="https://firefox.settings.services.mozilla.com/v1/buckets/main/collections/translations-models-v2/records",
    ),
    "translation_files": env.str(
        "TRANSLATION_FILES_URL", default="https://firefox-settings-attachments.cdn.mozilla.net"
    ),
}
