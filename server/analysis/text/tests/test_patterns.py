from analysis.text import TokenPattern, load_word_classes

WORD_CLASSES = {"padding": frozenset({"go", "go ahead and", "just"})}


def test_pattern_matches_whole_words_only():
    assert TokenPattern("end").search(["send", "ending"]) is None


def test_named_group_gives_word_indexes():
    match = TokenPattern("i will (?P<verb> _)").search(["so", "i", "will", "call"])

    assert match.groups == {"verb": slice(3, 4)}


def test_word_class_prefers_longest_phrase():
    assert TokenPattern("<padding>", WORD_CLASSES).match(["go", "ahead", "and", "call"]).end == 3


def test_word_class_backtracks_to_shorter_phrase():
    assert TokenPattern("<padding> ahead", WORD_CLASSES).match(["go", "ahead", "and"]).end == 2


def test_match_starts_at_given_index():
    assert TokenPattern("will").match(["i", "will"], 1).start == 1


def test_fullmatch_rejects_extra_words():
    assert TokenPattern("i will").fullmatch(["i", "will", "call"]) is None


def test_word_classes_are_read_from_headed_lists(tmp_path):
    path = tmp_path / "classes.txt"
    path.write_text("# Comment\n[padding]\njust, go ahead and\ngo\n")

    assert load_word_classes(path) == WORD_CLASSES


def test_adjacent_matches_are_both_found():
    assert [match.start for match in TokenPattern("go").finditer(["go", "go"])] == [0, 1]


def test_anchor_matches_only_first_word():
    assert [match.start for match in TokenPattern("^ go").finditer(["go", "go"])] == [0]
