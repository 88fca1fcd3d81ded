import pytest

from speech import Span, SpeechError, assemble_segments
from speech.segments import split_into_segments


def create_span(regions, *, speaker_index=0):
    return Span(chunk_index=0, speaker_index=speaker_index, start=regions[0][0], end=regions[-1][1], regions=regions)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We agreed. Can you book it? Yes!", ["We agreed.", "Can you book it?", "Yes!"]),
        ("Ask Dr. Menon and J. Smith by 5 p.m. today.", ["Ask Dr. Menon and J. Smith by 5 p.m. today."]),
        ("好的。我们开始吧。", ["好的。", "我们开始吧。"]),
        ("...", []),
    ],
)
def test_text_is_split_into_sentences(text, expected):
    assert [segment["text"] for segment in split_into_segments(text, create_span([[0, 100]]))] == expected


def test_sentence_boundary_moves_to_the_nearby_pause():
    segments = split_into_segments("We are all here. Let us start now.", create_span([[0, 60], [100, 140]]))

    assert [(segment["start_ms"], segment["end_ms"]) for segment in segments] == [(0, 1920), (3200, 4480)]


def test_speakers_are_numbered_by_first_appearance():
    earlier = split_into_segments("Hello.", create_span([[0, 50]], speaker_index=4))
    later = split_into_segments("Hi.", create_span([[60, 90]], speaker_index=0))

    segments = assemble_segments([later, earlier])

    assert [(segment["speaker"], segment["text"]) for segment in segments] == [
        ("Speaker 1", "Hello."),
        ("Speaker 2", "Hi."),
    ]


def test_recording_without_recognized_words_has_no_speech():
    with pytest.raises(SpeechError, match="no_speech"):
        assemble_segments([[], []])
