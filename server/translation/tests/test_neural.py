from types import SimpleNamespace

import pytest

from translation import NeuralTranslator, TranslationUnavailableError


@pytest.fixture
def translator(tmp_path, monkeypatch):
    """Has es-en and en-ja. Its engines append the names of their vocabulary files to the text."""
    for name in ["es-en/model.bin", "es-en/vocab.spm", "en-ja/model.bin", "en-ja/srcvocab.spm", "en-ja/trgvocab.spm"]:
        path = tmp_path / "translation" / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(name)

    def create_engine(model, src_vocab, trg_vocab):
        return SimpleNamespace(translate_long=lambda text: f"{text} {src_vocab.decode()}>{trg_vocab.decode()}")

    monkeypatch.setattr("fxtranslate.Translator", create_engine)
    return NeuralTranslator(tmp_path)


def test_translation_pivots_through_english(translator):
    assert translator.translate_texts(["hola"], source_language="es", target_language="ja") == [
        "hola es-en/vocab.spm>es-en/vocab.spm en-ja/srcvocab.spm>en-ja/trgvocab.spm"
    ]


def test_same_language_needs_no_model(translator):
    assert translator.translate_texts(["salut"], source_language="fr", target_language="fr") == ["salut"]


def test_availability_depends_on_direction(translator):
    assert translator.can_translate(source_language="es", target_language="en")
    assert not translator.can_translate(source_language="en", target_language="es")


def test_missing_pair_is_unavailable(translator):
    with pytest.raises(TranslationUnavailableError):
        translator.translate_texts(["hello"], source_language="en", target_language="fr")


@pytest.mark.parametrize(("language", "expected"), [("fr", True), ("sw", False), ("../fr", False)])
def test_downloads_make_only_supported_languages_available(tmp_path, language, expected):
    translator = NeuralTranslator(tmp_path, download_pair=pytest.fail)

    assert translator.can_translate(source_language="en", target_language=language) is expected
