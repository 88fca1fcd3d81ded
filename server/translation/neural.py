"""Mozilla's Firefox Translations models, each of which has English on one side."""

from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import fxtranslate

from translation.languages import LANGUAGE_CODES, PIVOT_LANGUAGE
from translation.protection import translate_protecting_terms
from translation.protocol import TranslationUnavailableError


class LanguagePair(NamedTuple):
    source: str
    target: str

    def __str__(self) -> str:
        return f"{self.source}-{self.target}"

    def get_path(self, model_directory: Path) -> Path:
        return model_directory / "translation" / str(self)


@dataclass(frozen=True)
class NeuralTranslator:
    """`download_pair`, if given, is called for a pair that `model_directory` lacks."""

    model_directory: Path
    download_pair: Callable[[LanguagePair], None] | None = None

    def can_translate(self, *, source_language: str, target_language: str) -> bool:
        return all(map(self._is_available, find_route(source_language, target_language)))

    def translate_texts(
        self, texts: Sequence[str], *, source_language: str, target_language: str, protected_terms: Collection[str] = ()
    ) -> list[str]:
        if not self.can_translate(source_language=source_language, target_language=target_language):
            raise TranslationUnavailableError(f"No model for {source_language=} and {target_language=}")
        for pair in find_route(source_language, target_language):
            # An engine panics on any thread but its creator's. Loading takes 60 ms, so none outlives the call.
            engine = load_engine(self._require_pair(pair))
            texts = [translate_protecting_terms(text, engine.translate_long, protected_terms) for text in texts]
        return list(texts)

    def _is_available(self, pair: LanguagePair) -> bool:
        if not set(pair).issubset(LANGUAGE_CODES):
            return False
        return self.download_pair is not None or pair.get_path(self.model_directory).is_dir()

    def _require_pair(self, pair: LanguagePair) -> Path:
        path = pair.get_path(self.model_directory)
        if self.download_pair and not path.is_dir():
            self.download_pair(pair)
        return path


def find_route(source_language: str, target_language: str) -> list[LanguagePair]:
    if source_language == target_language:
        return []
    pairs = [LanguagePair(source_language, PIVOT_LANGUAGE), LanguagePair(PIVOT_LANGUAGE, target_language)]
    return [pair for pair in pairs if pair.source != pair.target]


def load_engine(pair_path: Path) -> fxtranslate.Translator:
    """Most pairs share one vocabulary; Chinese, Japanese and Korean have one for each side."""
    return fxtranslate.Translator(
        model=_read_file(pair_path, prefixes=("model.",)),
        src_vocab=_read_file(pair_path, prefixes=("srcvocab.", "vocab.")),
        trg_vocab=_read_file(pair_path, prefixes=("trgvocab.", "vocab.")),
    )


def _read_file(pair_path: Path, *, prefixes: tuple[str, ...]) -> bytes:
    for path in sorted(pair_path.iterdir()):
        if path.name.startswith(prefixes):
            return path.read_bytes()
    raise TranslationUnavailableError(f"pair_path={pair_path} has no file with {prefixes=}")
