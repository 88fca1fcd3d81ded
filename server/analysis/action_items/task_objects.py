"""Completes a task's words from earlier turns: pronouns, omitted objects and missing topics."""

from collections.abc import Sequence
from dataclasses import replace

from analysis.action_items.candidates import Candidate
from analysis.action_items.noun_phrases import NOUN_TAGS, NounPhrase
from analysis.action_items.references import Reference, Referent, find_afterthought, find_antecedent
from analysis.action_items.utterances import Utterance
from analysis.action_items.verb_forms import is_work_verb
from analysis.action_items.vocabulary import NAME, WORDS, compile_pattern
from analysis.text import Token, capitalize_first, get_lemma, tokenize

# No pronoun points at an added topic, so it must be close to be trusted.
MAX_TOPIC_DISTANCE = 4

PURCHASE_VERBS = frozenset({"order", "reorder", "buy", "get", "fetch", "pick", "grab", "source"})
RECIPIENT = "(you | me | us | NAME+)"
PRONOUN_OBJECT = compile_pattern(
    f"""_ (<particle>? and _)? {RECIPIENT}? (a _? (look | go | word | stab | crack | start | pass) | care | charge)?
    <particle>? <preposition>? (all | both)? of? (?P<pronoun> <object_pronoun> | they) (all | both)?
    (?= $ | <particle> | <preposition> | and | a | an | the | know | what | if | whether | <subject_pronoun>
    | _ <particle>? $)"""
)
SECOND_OBJECT = compile_pattern(
    """(up | out | over | back)? (a | an | the | our | some | about | if | whether)
    (?! _? (call | ring | go | shout | try | nudge | look | bit) $) | to <work_verb> (the | a | an)"""
)
OMITTED_OBJECT = compile_pattern("_ (you | me | us)? (a _? (look | go | call | ring | shout))? <particle>? $")
LATER_PRONOUN = compile_pattern(
    """(on | for | about | of | at | with | to | in | into)
    (?P<pronoun> it | them | that | those | this | these | him | her) $"""
)
SUBSTITUTE = compile_pattern(
    """_ (?! this | that | which | no) _ (?P<one> one | ones) ($ | <preposition>) | (more | another) $
    | ^ _ (two | three | four | five | six | ten | a few) (?= $ | from)"""
)
CONTACT_ONLY = compile_pattern(
    """(<contact_verb> | get on | check | have a word) <particle>? (to | with)?
    (NAME+ | (the | our) _? <role_noun> | <team> | them | him | her) (know | <particle>)? $"""
)
BARE_OBJECT = compile_pattern(
    f"""_ {RECIPIENT}? <particle>? (a | an | the | some | a few | a couple of | another)? <quantity>*
    (fresh | new | spare | extra | more)? (?P<noun> _) <particle>? $"""
)
DELEGATION = compile_pattern("(get | ask | tell | remind) them to <work_verb>")
REPRESENTATION = compile_pattern("copy | copies | photo | photos | picture | pictures | sample | draft | version")
PROMISE = compile_pattern("i will")
PROBLEM = compile_pattern("<problem_marker> (?! to)")  # "I need to" is an intention.
REFERENTS = {
    "it": Referent.THING,
    "one": Referent.KIND,
    **dict.fromkeys(["them", "they", "those", "these", "both"], Referent.THINGS),
    **dict.fromkeys(["him", "her"], Referent.PERSON),
}
VERBS_BEFORE_ANTECEDENT = {
    **dict.fromkeys(["do", "take", "have", "own", "get on", "get on to", "get onto"], "take care of"),
    **dict.fromkeys(["look", "have a look", "take a look"], "look at"),
    **dict.fromkeys(["swing", "swing by"], "drop off"),
    **{verb: f"{verb} about" for verb in ("find out", "ask", "ask around", "think")},
}


def copy_tokens(utterance: Utterance, indexes: Sequence[int]) -> list[Token]:
    """Give names their symbol and capital, and undo the capital that a recogniser puts after a pause."""
    tokens = []
    for index in indexes:
        token = utterance.tokens[index]
        if utterance.symbols[index] in {NAME, "IT"}:
            token = token._replace(word=NAME, tag=NAME, text=capitalize_first(token.text))
        elif (index == 0 or token.start == 0) and token.text.istitle() and token.word != "i":
            token = token._replace(text=token.text.lower())
        is_last = index + 1 not in indexes
        tokens.append(token._replace(punctuation=token.punctuation.rstrip(",.;:?!")) if is_last else token)
    return tokens


def get_words(tokens: Sequence[Token]) -> list[str]:
    return [token.word for token in tokens]


def find_object_gap(tokens: Sequence[Token]) -> slice | None:
    """Return the position of the pronoun in "send it over", or of the missing object in "send over"."""
    words = get_words(tokens)
    if match := PRONOUN_OBJECT.match(words):
        gap = match.groups["pronoun"]
        is_determiner = words[gap.start] not in {"it", "them", "him"} and gap.stop < len(tokens)
        return None if is_determiner and tokens[gap.stop].tag in NOUN_TAGS | {"VB", "VBG", "JJR"} else gap
    return slice(len(words), len(words)) if OMITTED_OBJECT.match(words) else None


def has_second_object(tokens: Sequence[Token], gap: slice) -> bool:
    """Match "send them the report" and "ask her about the lease", where the pronoun is only the recipient."""
    return SECOND_OBJECT.match(get_words(tokens), gap.stop) is not None


def find_gap_antecedent(
    utterances: Sequence[Utterance], candidate: Candidate, tokens: Sequence[Token], gap: slice
) -> NounPhrase | None:
    if gap.start == gap.stop and not is_work_verb(candidate.verb):
        return None
    referent = REFERENTS.get(" ".join(get_words(tokens[gap])), Referent.TOPIC)
    is_contacted = candidate.verb in WORDS["contact_verb"] - {"write", "go", "pop", "email"} and gap.start <= 2
    is_recipient = (
        tokens[gap.start - 1].word == "to"
        or any(token.tag == "DT" for token in tokens[gap.stop : gap.stop + 1])
        or DELEGATION.match(get_words(tokens))
    )
    if referent is Referent.THINGS and (is_contacted or is_recipient):
        referent = Referent.PEOPLE
    reference = Reference(candidate.utterance, candidate.start, referent, candidate.verb if gap.start <= 2 else "")
    return find_afterthought(candidate.utterance, candidate.end) or find_antecedent(utterances, reference)


def fill_gap(tokens: list[Token], gap: slice, antecedent: NounPhrase) -> list[Token]:
    """Put the antecedent in the gap, and adjust the verb to it: "drop it off" becomes "drop off the swatch"."""
    before, after = tokens[: gap.start], tokens[gap.stop :]
    verb_phrase = " ".join(get_words(before))
    if not after and verb_phrase in VERBS_BEFORE_ANTECEDENT:
        before = tokenize(VERBS_BEFORE_ANTECEDENT[verb_phrase])
    elif len(before) == 1 and after and after[0].word in {"up", "off", "out", "round"} and "of" not in get_words(after):
        before, after = [*before, after[0]._replace(punctuation="")], after[1:]
    return [*before, *_write_definite(antecedent), *after]


def resolve_modifier(utterances: Sequence[Utterance], candidate: Candidate, tokens: list[Token]) -> list[Token]:
    """Resolve "do a count on *those*", "order a new *one*" and "order *more*"."""
    words = get_words(tokens)
    if "and" not in words and (match := LATER_PRONOUN.search(words)):
        antecedent = find_gap_antecedent(utterances, candidate, tokens, match.groups["pronoun"])
        is_new = antecedent is not None and antecedent.head not in words
        return fill_gap(tokens, match.groups["pronoun"], antecedent) if antecedent and is_new else tokens
    match = SUBSTITUTE.search(words)
    gap = match.groups.get("one", slice(match.end, match.end)) if match else None
    # In "pen one", "one" is a number.
    if not gap or (tokens[gap.start - 1].tag in NOUN_TAGS and words[gap.start - 1] not in {"right", "replacement"}):
        return tokens
    topic = find_antecedent(utterances, Reference(candidate.utterance, candidate.start, Referent.TOPIC))
    return [*tokens[: gap.start], *_write_noun_group(topic), *tokens[gap.stop :]] if topic else tokens


def add_topic(utterances: Sequence[Utterance], candidate: Candidate, tokens: list[Token]) -> list[Token]:
    """Complete "get a quote" with "for the roof", and "call the plumber" with "about the leak" after a complaint."""
    words = get_words(tokens)
    bare_object = BARE_OBJECT.match(words)
    noun = get_lemma(words[bare_object.groups["noun"].start], "NOUN") if bare_object else ""
    is_container = (
        noun in WORDS["container_noun"]
        and candidate.verb in PURCHASE_VERBS
        and "the" not in words
        and words[-1] not in WORDS["particle"]
    )
    is_relational = noun in WORDS["relational_noun"]
    if not (is_relational or is_container or CONTACT_ONLY.match(words)):
        return tokens
    reference = Reference(candidate.utterance, candidate.start, Referent.TOPIC)
    topic = find_antecedent(utterances, replace(reference, max_distance=MAX_TOPIC_DISTANCE))
    if not topic or topic.is_person or topic.lemma in {get_lemma(word, "NOUN") for word in words}:
        return tokens
    since_topic = utterances[topic.utterance.index : candidate.utterance.index + 1]
    is_problem = any(PROBLEM.search(utterance.symbols) for utterance in since_topic)
    is_handled = any(PROMISE.search(utterance.symbols) for utterance in since_topic[:-1])
    if not is_relational and (is_handled or not is_problem):
        return tokens
    preposition = "of" if is_container or REPRESENTATION.search(words) else "for" if is_relational else "about"
    return [*tokens, *tokenize(preposition), *_write_definite(topic)]


def _write_definite(phrase: NounPhrase) -> list[Token]:
    """Write "a leak" or "those leaks" with "the", as a later mention would."""
    tokens = copy_tokens(phrase.utterance, phrase.indexes)
    if tokens[0].word in {NAME, "his", "her", "their", "more"}:
        return tokens
    has_determiner = tokens[0].tag in {"DT", "PRP$"} or tokens[0].word == "that"
    return [*tokenize("the"), *(tokens[1:] if has_determiner else tokens)]


def _write_noun_group(phrase: NounPhrase) -> list[Token]:
    """Write "door seal" for "the old door seal on the fridge"."""
    start = phrase.head_index
    while start > phrase.indexes.start and phrase.utterance.get_tag(start - 1) in NOUN_TAGS:
        start -= 1
    return copy_tokens(phrase.utterance, range(start, phrase.head_index + 1))
