"""Removes the words of a clause that belong to the conversation and not to the statement."""

from analysis.summaries.statements.phrases import Phrase
from analysis.summaries.statements.shapes import CLAUSE_START_PATTERN
from analysis.summaries.vocabulary import TIME_WORDS, WORD_CLASSES, compile_pattern

OPENING_FILLER = compile_pattern("<opening_filler> | <opinion> (that (?! is | was | will | would))?")
OPENING_RESPONSE = compile_pattern("<opening_response>")
FRAME = compile_pattern("(the | my | one | another) _{0,2} <frame_noun> (is | was) that?")
CLOSING_FILLER = compile_pattern("(<closing_filler> | <ratification>) $")
CLOSING_RESPONSE = compile_pattern("(<closing_response> | (<auxiliary> | <modal>) not? (it | we | you | they)) $")
INNER_FILLER = compile_pattern(
    "<inner_filler> | you know | some? (sort | kind) of | like | got | do (?= have | need | want)"
    " | (i | we) (?= expected $)"
)
# These start a new thought even where the recogniser set no comma.
AFTERTHOUGHT = compile_pattern("from (now | here) on | and (since | that | so) | i (do not care | am sick | am sorry)")
COMMENT = compile_pattern("which (is | was | means)")
MAX_OPENING_LENGTH = 10
MAX_CLOSING_LENGTH = 4
MAX_PREFIX_LENGTH = 26


def measure_opening(phrase: Phrase) -> int:
    """Count the words before the statement in "Okay, Ana, the thing is we are late"."""
    index = 0
    while index < MAX_OPENING_LENGTH and (length := _measure_opening_part(phrase[index:])):
        index += length
    return index


def trim_ending(phrase: Phrase) -> Phrase:
    """Drop the last words of "we are late, by the way, aren't we"."""
    while length := _measure_closing_part(phrase[-MAX_CLOSING_LENGTH - 1 :]):
        phrase = phrase[:-length]
    return phrase


def remove_inner_fillers(phrase: Phrase) -> Phrase:
    """Turn "we have got like a sort of plan" into "we have a plan"."""
    for match in reversed(list(INNER_FILLER.finditer(phrase.words))):
        before, after = phrase[: match.start], phrase[match.end :]
        if before and after and _is_filler(phrase.words[match.start], before, after):
            if phrase.tokens[match.end - 1].punctuation:
                before = remove_final_punctuation(before)
            phrase = before + after
    return phrase


def list_prefixes(phrase: Phrase) -> list[Phrase]:
    """Return `phrase`, then ever shorter forms without an afterthought: "a small screen, which is cheap"."""
    if not WORD_CLASSES["conditional"].isdisjoint(phrase.words):
        return [phrase]
    ends = [index for index in range(2, min(len(phrase), MAX_PREFIX_LENGTH)) if _starts_afterthought(phrase, index)]
    prefixes = [phrase, *(trim_ending(phrase[:end]) for end in reversed(ends))]
    return [prefix for prefix in prefixes if not COMMENT.search(prefix.words)]


def _starts_afterthought(phrase: Phrase, index: int) -> bool:
    previous, token = phrase.tokens[index - 1 : index + 1]
    if set(phrase.shape[index - 1 : index + 1]) <= {"N", "J"} and not token.text.istitle() and token.word != "same":
        # The first item of "volume, channel and power" is not the whole list.
        return False
    if phrase.shape[index - 1] in "NJCEGR" and phrase.shape[index] in "IKP" and AFTERTHOUGHT.match(phrase.words, index):
        return True
    if previous.punctuation or (
        token.word in {"which", "because", "cause", "so", "but"} and phrase.shape[index] != "N"
    ):
        return True
    if token.word in {"as", "since", "like", "and"} and phrase.shape[index + 1 : index + 2] in {"P", "Y"}:
        return previous.word not in {"long", "soon", "far"} and phrase.words[index + 2 :] not in {("is",), ("are",)}
    return previous.segment_index != token.segment_index and phrase.shape[index] == "K"


def remove_final_punctuation(phrase: Phrase) -> Phrase:
    if not phrase.tokens[-1].punctuation:
        return phrase
    return Phrase((*phrase.tokens[:-1], phrase.tokens[-1]._replace(punctuation="")), phrase.shape)


def _measure_opening_part(phrase: Phrase) -> int:
    if match := OPENING_FILLER.match(phrase.words):
        return 0 if phrase.words[:2] in {("so", "far"), ("now", "that")} else match.end
    if match := OPENING_RESPONSE.match(phrase.words):
        is_set_off = phrase.tokens[match.end - 1].punctuation or phrase.words[match.end : match.end + 1] == ("let",)
        starts_turn = phrase.tokens[0].start == 0 and phrase.words[0] == "right" and phrase.shape[1:2] == "N"
        if is_set_off or starts_turn or phrase.shape[match.end :].startswith(("P", "Y", "D", "K", "U", "Q")):
            return match.end
    if (match := FRAME.match(phrase.words)) and CLAUSE_START_PATTERN.match(phrase.shape, match.end):
        return match.end
    return int(len(phrase) > 1 and phrase.tokens[0].punctuation == "," and phrase.shape[:2] in {"NP", "ND", "NY", "NV"})


def _measure_closing_part(ending: Phrase) -> int:
    if match := CLOSING_FILLER.search(ending.words):
        return match.end - match.start
    match = CLOSING_RESPONSE.search(ending.words)
    if match and match.start and ending.tokens[match.start - 1].punctuation:
        return match.end - match.start
    return int(_ends_with_addressee(ending))


def _ends_with_addressee(phrase: Phrase) -> bool:
    if len(phrase) < 2 or phrase.tokens[-2].punctuation != ",":
        return False
    return phrase.tokens[-1].text.istitle() and phrase.words[-1] not in TIME_WORDS


def _is_filler(word: str, before: Phrase, after: Phrase) -> bool:
    if word == "like":
        is_comparison = before.words[-1] in {"look", "looks", "feel", "feels", "sound", "sounds", "shaped", "would"}
        return not is_comparison and (before.shape[-1] in "DITKAV" or after.shape[0] == "C")
    if word == "okay":
        return before.shape[-1] != "A" and after.words[0] != "with"
    if word == "do":
        return before.shape[-1] == "P"
    if word == "got":
        return before.words[-1] in {"have", "has"}
    if word in {"sort", "kind"}:
        return before.shape[-1] not in "QWHJ" and before.words[-1] != "the"
    if word == "just":
        return before.words[-1] != "not" and after.shape[0] in "VEGZA"
    return True
