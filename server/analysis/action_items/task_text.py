"""Stage 7: writes a candidate as a short imperative that makes sense alone."""

from collections.abc import Sequence
from dataclasses import dataclass

from analysis.action_items.candidates import Candidate
from analysis.action_items.constructions import SpeechAct
from analysis.action_items.due_dates import is_destination
from analysis.action_items.meeting import Meeting
from analysis.action_items.noun_phrases import NOUN_TAGS, NounPhrase
from analysis.action_items.references import Referent, find_afterthought, find_antecedent
from analysis.action_items.utterances import Utterance, get_previous_speaker
from analysis.action_items.vocabulary import DATE, NAME, WORDS, compile_pattern
from analysis.text import Token, capitalize_first, get_lemma, join_tokens, tokenize

MAX_WORD_COUNT = 16
# No pronoun points at an added topic, so it must be close to be trusted.
MAX_TOPIC_DISTANCE = 3
MIN_SHORTENED_WORD_COUNT = 6

TAIL = compile_pattern("<tail>+ $")
PRONOUN_OBJECT = compile_pattern(
    """_ (and _)? (you | me | us | NAME+)? (a _? (look | go | word | stab | crack | start))? <particle>? <preposition>?
    (all | both)? of? (?P<pronoun> <object_pronoun> | they) (all | both)?
    (?= $ | <particle> | <preposition> | and | a | an | the | know | what | if | whether | <subject_pronoun> | _ $)"""
)
OMITTED_OBJECT = compile_pattern("_ (you | me | us)? (a _? (look | go | call | ring | shout))? <particle>? $")
LATER_PRONOUN = compile_pattern(
    "(on | for | about | of | at | with | to) (?P<pronoun> it | them | that | those | this | these | him | her) $"
)
SUBSTITUTE = compile_pattern(
    "(a | an | the | some) _? (new | spare | replacement | fresh | updated | revised | right | correct) (?P<one> one | ones) | (?P<more> more | another) $"
)
CONTACT_ONLY = compile_pattern(
    "(<contact_verb> | get on | check | have a word) <particle>? (to | with)? (NAME+ | (the | our) _? <role_noun> | them | him | her) (know | <particle>)? $"
)
RELATIONAL_OBJECT = compile_pattern(
    "_ (you | me | us | NAME+)? <particle>? (a | an | the | some | two | three | a few | a couple of | another)? (?P<noun> _) <particle>? $"
)
CAUSATIVE = compile_pattern(
    "have (?! a look | a word | a chat | a go | a think) _+? (?P<state> _) <particle>? ((to | for) _+)? $"
)
VERBS_BEFORE_ANTECEDENT = {
    **dict.fromkeys(["do", "take", "get", "have", "get on", "get on to", "get onto"], "take care of"),
    **dict.fromkeys(["look", "have a look", "take a look"], "look at"),
    **{verb: f"{verb} about" for verb in ("find out", "ask around", "think")},
}
REFERENTS = {
    **dict.fromkeys(["it", "one"], Referent.THING),
    **dict.fromkeys(["them", "they", "those", "these", "both"], Referent.THINGS),
    **dict.fromkeys(["him", "her"], Referent.PERSON),
}


@dataclass(frozen=True)
class TaskText:
    """`is_anaphoric`: the object was a pronoun or omitted. `is_complete`: the text has an object nevertheless."""

    text: str
    is_anaphoric: bool
    is_complete: bool
    antecedent: NounPhrase | None


def write_task_text(meeting: Meeting, candidate: Candidate) -> TaskText:
    """Turn "I'll, um, send those over to you by Friday then" into "Send the readings over to Dana"."""
    utterance = candidate.utterance
    indexes = [
        index for index in candidate.complement if utterance.symbols[index] != DATE or is_destination(utterance, index)
    ]
    tokens = _remove_tail([*tokenize(candidate.verb), *_copy_tokens(utterance, indexes)])
    gap = _find_object_gap(tokens)
    antecedent = _find_gap_antecedent(meeting, candidate, tokens, gap) if gap else None
    is_complete = not gap or bool(antecedent) or _has_second_object(tokens, gap)
    is_anaphoric = bool(gap and not _has_second_object(tokens, gap))
    if gap and antecedent:
        tokens = _fill_gap(tokens, gap, antecedent)
    tokens = _add_topic(meeting, candidate, _resolve_modifier(meeting, candidate, tokens))
    tokens = _shorten(_rewrite_causative(_replace_participants(meeting, candidate, tokens)))
    text = capitalize_first(join_tokens(tokens).rstrip(",.;:?!-–—… "))
    return TaskText(text, is_anaphoric, is_complete, antecedent)


def _copy_tokens(utterance: Utterance, indexes: Sequence[int]) -> list[Token]:
    """Give names their symbol and capital, and undo the capital that a recogniser puts after a pause."""
    tokens = []
    for index in indexes:
        token = utterance.tokens[index]
        if utterance.symbols[index] == NAME:
            token = token._replace(word=NAME, tag=NAME, text=capitalize_first(token.text))
        elif (index == 0 or token.start == 0) and token.text.istitle() and token.word != "i":
            token = token._replace(text=token.text.lower())
        is_last = index + 1 not in indexes
        tokens.append(token._replace(punctuation=token.punctuation.rstrip(",.;:?!")) if is_last else token)
    return tokens


def _get_words(tokens: Sequence[Token]) -> list[str]:
    return [token.word for token in tokens]


def _remove_tail(tokens: list[Token]) -> list[Token]:
    tail = TAIL.search(_get_words(tokens[1:]))
    return tokens[: tail.start + 1] if tail else tokens


def _find_object_gap(tokens: Sequence[Token]) -> slice | None:
    """Return the position of the pronoun in "send it over", or of the missing object in "send over"."""
    words = _get_words(tokens)
    if match := PRONOUN_OBJECT.match(words):
        gap = match.groups["pronoun"]
        is_determiner = words[gap.start] not in {"it", "them", "him"} and gap.stop < len(tokens)
        return None if is_determiner and tokens[gap.stop].tag in NOUN_TAGS | {"VB", "VBG", "JJR"} else gap
    return slice(len(words), len(words)) if OMITTED_OBJECT.match(words) else None


def _has_second_object(tokens: Sequence[Token], gap: slice) -> bool:
    """Match "send them the report", where the pronoun is only the recipient."""
    return gap.stop < len(tokens) and tokens[gap.stop].word in {"a", "an", "the", "our", "some"}


def _find_gap_antecedent(
    meeting: Meeting, candidate: Candidate, tokens: Sequence[Token], gap: slice
) -> NounPhrase | None:
    referent = REFERENTS.get(" ".join(_get_words(tokens[gap])), Referent.TOPIC)
    is_contact = candidate.verb in WORDS["contact_verb"] - {"write", "go", "pop", "email"} and gap.start <= 2
    if referent is Referent.THINGS and (
        is_contact or tokens[gap.start - 1].word == "to" or _has_second_object(tokens, gap)
    ):
        referent = Referent.PEOPLE
    afterthought = find_afterthought(candidate.utterance, candidate.end)
    return afterthought or find_antecedent(meeting.utterances, candidate.utterance, candidate.start, referent)


def _fill_gap(tokens: list[Token], gap: slice, antecedent: NounPhrase) -> list[Token]:
    """Put the antecedent in the gap, and adjust the verb to it: "drop it off" becomes "drop off the swatch"."""
    before, after = tokens[: gap.start], tokens[gap.stop :]
    verb_phrase = " ".join(_get_words(before))
    if not after and verb_phrase in VERBS_BEFORE_ANTECEDENT:
        before = tokenize(VERBS_BEFORE_ANTECEDENT[verb_phrase])
    elif len(before) == 1 and _get_words(after[:1]) in (["up"], ["off"], ["out"]) and "of" not in _get_words(after):
        before, after = [*before, after[0]._replace(punctuation="")], after[1:]
    return [*before, *_write_definite(antecedent), *after]


def _resolve_modifier(meeting: Meeting, candidate: Candidate, tokens: list[Token]) -> list[Token]:
    """Resolve "do a count on *those*", "order a new *one*" and "order *more*"."""
    words = _get_words(tokens)
    if "and" not in words and (match := LATER_PRONOUN.search(words)):
        antecedent = _find_gap_antecedent(meeting, candidate, tokens, match.groups["pronoun"])
        return (
            _fill_gap(tokens, match.groups["pronoun"], antecedent)
            if antecedent and antecedent.head not in words
            else tokens
        )
    match = SUBSTITUTE.search(words)
    topic = find_antecedent(meeting.utterances, candidate.utterance, candidate.start, Referent.TOPIC) if match else None
    if not match or not topic:
        return tokens
    gap = match.groups.get("one", slice(match.end, match.end))
    return [*tokens[: gap.start], *_write_definite(topic)[1:], *tokens[gap.stop :]]


def _add_topic(meeting: Meeting, candidate: Candidate, tokens: list[Token]) -> list[Token]:
    """Complete "call the plumber" with "about the leak", and "get a quote" with "for the roof"."""
    words = _get_words(tokens)
    relational = RELATIONAL_OBJECT.match(words)
    if relational and get_lemma(words[relational.groups["noun"].start], "NOUN") in WORDS["relational_noun"]:
        preposition = "for"
    elif CONTACT_ONLY.match(words):
        preposition = "about"
    else:
        return tokens
    topic = find_antecedent(
        meeting.utterances, candidate.utterance, candidate.start, Referent.TOPIC, max_distance=MAX_TOPIC_DISTANCE
    )
    if not topic or topic.is_person or topic.head in words:
        return tokens
    return [*tokens, *tokenize(preposition), *_write_definite(topic)]


def _write_definite(phrase: NounPhrase) -> list[Token]:
    """Write "a leak" or "those leaks" with "the", as a later mention would."""
    tokens = _copy_tokens(phrase.utterance, phrase.indexes)
    if tokens[0].word in {NAME, "his", "her", "their"}:
        return tokens
    return [*tokenize("the"), *(tokens[1:] if tokens[0].tag in {"DT", "PRP$"} else tokens)]


def _replace_participants(meeting: Meeting, candidate: Candidate, tokens: list[Token]) -> list[Token]:
    """Replace "me" and "you" with names. Without a name, drop a recipient: "send you the quote" needs none."""
    utterance = candidate.utterance
    listener = None if candidate.act is SpeechAct.REQUEST else get_previous_speaker(meeting.utterances, utterance)
    labels = {"me": utterance.speaker, "you": listener, "us": None}
    replaced = tokens[:1]
    for index, token in enumerate(tokens[1:], start=1):
        next_word = tokens[index + 1].word if index + 1 < len(tokens) else ""
        is_object = token.word in labels and (index == 1 or tokens[index - 1].word in WORDS["preposition"] | {"let"})
        name = meeting.speaker_names.get(labels[token.word] or "") if is_object else None
        is_demonstrative = (
            token.word in {"that", "those"}
            and next_word
            and tokens[index + 1].tag in NOUN_TAGS - {NAME} | {"JJ"}
            and tokens[index - 1].tag not in NOUN_TAGS
        )
        if is_demonstrative or (token.word in {"my", "your"} and next_word != "own"):
            replaced += tokenize("the")
        elif not is_object or next_word in {"all", "both", "two", "guys"}:
            replaced.append(token)
        elif name:
            replaced.append(token._replace(text=name, word=NAME))
        elif replaced[-1].word in {"to", "for"}:
            replaced.pop()
        elif index > 1 or candidate.verb not in WORDS["transfer_verb"] or not next_word:
            replaced.append(token)
    return replaced


def _rewrite_causative(tokens: list[Token]) -> list[Token]:
    """Turn "have the repairs finished" into "finish the repairs"."""
    match = CAUSATIVE.match(_get_words(tokens))
    if not match:
        return tokens
    index = match.groups["state"].start
    if tokens[index].tag not in {"VBN", "VBD"}:
        return tokens
    verb = "finish" if tokens[index].word == "done" else get_lemma(tokens[index].word, "VERB")
    return [*tokenize(verb), *tokens[1:index], *tokens[index + 1 :]]


def _shorten(tokens: list[Token]) -> list[Token]:
    """Cut a long text before its last preposition or conjunction that fits."""
    if len(tokens) <= MAX_WORD_COUNT:
        return tokens
    cut_indexes = range(MAX_WORD_COUNT, MIN_SHORTENED_WORD_COUNT, -1)
    is_cut = (
        index
        for index in cut_indexes
        if tokens[index].tag in {"IN", "TO", "CC", "WDT"} and tokens[index - 1].tag in NOUN_TAGS
    )
    return _remove_tail(tokens[: next(is_cut, MAX_WORD_COUNT)])
