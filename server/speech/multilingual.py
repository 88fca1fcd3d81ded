"""Speech recognition and language detection with the optional openai-whisper package."""

from importlib import import_module
from pathlib import Path

from speech.chunks import FloatArray

CHECKPOINT_NAME = "small.pt"
# Whisper has one code for Chinese, and continues in the script of its prompt.
SCRIPT_PROMPTS = {"zh-Hans": "以下是普通话的句子。", "zh-Hant": "以下是普通話的句子。"}
LANGUAGES_BY_WHISPER_CODE = {"zh": "zh-Hans"}


class WhisperRecognizer:
    def __init__(self, model_path: Path) -> None:
        self._whisper = import_module("whisper")
        self._model = self._whisper.load_model(str(model_path / CHECKPOINT_NAME))

    def transcribe_samples(self, samples: FloatArray, *, language: str) -> str:
        result = self._model.transcribe(
            samples, language=language.partition("-")[0], initial_prompt=SCRIPT_PROMPTS.get(language), fp16=False
        )
        return result["text"]

    def detect_language(self, samples: FloatArray) -> str:
        """Return the most probable language of the first 30 seconds."""
        mel = self._whisper.log_mel_spectrogram(self._whisper.pad_or_trim(samples), n_mels=self._model.dims.n_mels)
        _, probabilities = self._model.detect_language(mel.to(self._model.device))
        code = max(probabilities, key=probabilities.get)
        return LANGUAGES_BY_WHISPER_CODE.get(code, code)
