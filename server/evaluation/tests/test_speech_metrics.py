from evaluation.speech_metrics import count_word_errors, measure_speaker_overlap


def test_word_errors_ignore_case_punctuation_and_fillers():
    assert count_word_errors("um let's send the report", "Let's, uh, send a report.") == (1, 4)


def test_one_label_matches_only_the_speaker_with_the_largest_overlap():
    segments = [{"speaker": "Speaker 1", "start_ms": 0, "end_ms": 4000}]

    assert measure_speaker_overlap([(0, 1, "agent"), (1, 4, "caller")], segments) == (3000, 4000)
