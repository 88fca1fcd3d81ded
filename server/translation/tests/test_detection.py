import pytest

from translation import detect_language


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Who sends the report?", "en"),
        ("¿Quién envía el informe?", "es"),
        ("Wer schickt den Bericht?", "de"),
        ("من سيرسل التقرير؟", "ar"),
        ("誰がレポートを送りますか", "ja"),
        ("谁负责发送报告？", "zh-Hans"),
        ("誰負責發送報告？", "zh-Hant"),
    ],
)
def test_language_of_a_question_is_detected(text, expected):
    assert detect_language(text) == expected


@pytest.mark.parametrize("text", ["Budget?", "Ana?", "12,000", ""])
def test_ambiguous_text_gets_the_expected_language(text):
    assert detect_language(text, expected_languages=["fr"]) == "fr"


def test_unsupported_language_is_not_mistaken_for_a_supported_one():
    assert detect_language("Mkutano wa bodi utafanyika wiki ijayo na kila mjumbe anatakiwa kuleta ripoti yake.") == "sw"
