"""Finds where a task's words end, and where a second task starts, without relying on punctuation."""

from analysis.action_items.constructions import VerbForm
from analysis.action_items.noun_phrases import NOUN_TAGS, read_noun_phrase
from analysis.action_items.utterances import Utterance
from analysis.action_items.verb_forms import has_verb_form
from analysis.action_items.vocabulary import DATE, NAME, WORDS, compile_pattern
from analysis.text import is_noun

MAX_PHRASE_LENGTH = 40
MAX_LIST_ITEM_LENGTH = 6
OBJECT_START_TAGS = frozenset({"DT", "PRP", "PRP$", "CD", NAME})
FINITE_TAGS = frozenset({"VBZ", "VBD", "VBP", "MD"})

CLAUSE_BREAK = compile_pattern(
    "<clause_break> | <finite_auxiliary> not? (you | i | we | <someone>) | NAME+ (can | could) you"
)
VERB_FOLLOWER = compile_pattern(
    "that | up | out | (down | off | over | back) (the | a | an) | and <work_verb> (the | a | an)"
)
ADDRESSED_COMMAND = compile_pattern("NAME (work | liaise | coordinate | sync | meet | deal) (with | on)")
DATED_CLAUSE = compile_pattern("DATE+ (<subject_pronoun> | you | NAME)")
CONTACT_RELATIVE = compile_pattern(
    "that? (we | you | they) (need | want | discussed | mentioned | ordered | promised | asked for) (for | DATE | $)"
)
NON_PREDICATE = compile_pattern("(will | would | can | could) not? you | do (it | that | them | those)")
CONJUNCTION = compile_pattern("(and | then | plus) <padding>*")
CONDITION = compile_pattern(
    "if | when | where | which | who | (before | after | as) (<subject_pronoun> | <someone> | you | it)"
)
PRONOUN_CLAUSE = compile_pattern(
    """<subject_pronoun> | (it | that | there | this | you | what | who | nobody | <someone>)
    (<finite_auxiliary> | needs)"""
)


def find_phrase_end(utterance: Utterance, verb_index: int, limit: int) -> int:
    """Return the exclusive end, at most `limit`, of the verb phrase that starts at `verb_index`."""
    limit = min(limit, verb_index + MAX_PHRASE_LENGTH)
    allows_clause = False
    for index in range(verb_index + 1, limit):
        if utterance.symbols[index] == DATE or utterance.symbols[index - 1 : index + 1] == ("let", "you"):
            continue
        if _opens_embedded_clause(utterance, verb_index, index):
            allows_clause = True
        elif _is_phrase_end(utterance, verb_index, index) or (not allows_clause and starts_clause(utterance, index)):
            return index
    return limit


def find_coordinated_verb(utterance: Utterance, index: int) -> int | None:
    """Return the index of "write" in "... and write the notes", given the index of "and" or of a word after a comma."""
    conjunction = CONJUNCTION.match(utterance.symbols, index)
    if not conjunction and not (0 < index < len(utterance.tokens) and "," in utterance.tokens[index - 1].punctuation):
        return None
    verb_index = conjunction.end if conjunction else index
    return verb_index if is_imperative_verb(utterance, verb_index) else None


def is_imperative_verb(utterance: Utterance, index: int) -> bool:
    """Tell "book the room" and "order gloves" from the nouns in "book sales are up"."""
    symbol, next_symbol = utterance.get_symbol(index), utterance.get_symbol(index + 1)
    if (
        not has_verb_form(utterance, index, VerbForm.INFINITIVE)
        or symbol in WORDS["opener"] - {"look"}
        or symbol in WORDS["particle"] - {"round", "back"}
    ):
        return False
    if utterance.tokens[index].punctuation or next_symbol in WORDS["finite_auxiliary"] | WORDS["subject_pronoun"]:
        return False
    if utterance.get_tag(index + 1) in OBJECT_START_TAGS - {"CD"} or VERB_FOLLOWER.match(utterance.symbols, index + 1):
        return True
    if (
        symbol in WORDS["work_verb"]
        and utterance.get_tag(index + 1) == "CD"
        and _is_counted_object(utterance, index + 1)
    ):
        return True
    if f"{symbol} {next_symbol}" in WORDS["phrasal_verb"]:
        return True
    if symbol in WORDS["frequent_task_verb"]:
        return next_symbol not in {"", "of", "and"} and not (
            is_noun(symbol)
            and symbol not in {"talk", "write", "reply", "look"}
            and next_symbol in {DATE, "for", "to", "from"}
        )
    return utterance.get_tag(index) == "VB" and not is_noun(symbol)


def starts_command(utterance: Utterance, index: int) -> bool:
    """At the start of a clause, an address or a deadline also shows a verb: "Issue demand letters by Friday"."""
    follows_mark = index > 0 and bool(utterance.tokens[index - 1].punctuation)
    if is_imperative_verb(utterance, index) or (follows_mark and ADDRESSED_COMMAND.match(utterance.symbols, index - 1)):
        return True
    deadline = next((deadline for deadline in utterance.deadlines if deadline.indexes.start > index + 1), None)
    if not deadline or utterance.symbols[index] not in WORDS["work_verb"] or utterance.tokens[index].punctuation:
        return False
    *modifiers, head = utterance.tokens[index + 1 : deadline.indexes.start]
    if head.tag not in NOUN_TAGS | {"CD", "VBZ"} or any(
        token.tag in FINITE_TAGS or token.punctuation for token in modifiers
    ):
        return False
    return utterance.get_symbol(index - 1) == NAME or (bool(modifiers) and deadline.tokens[0].word == "by")


def starts_clause(utterance: Utterance, index: int) -> bool:
    """Match a subject and its verb: "it's late", "the client is waiting"."""
    if PRONOUN_CLAUSE.match(utterance.symbols, index):
        is_relative = utterance.symbols[index] == "that" and utterance.get_tag(index - 1) == "NNS"
        return not is_relative or utterance.get_symbol(index + 1) == "is"
    if utterance.get_tag(index) not in {"DT", "PRP$", NAME} or utterance.get_tag(index - 1) in {"IN", "TO", "VB"}:
        return False
    subject = read_noun_phrase(utterance, index)
    if not subject or utterance.get_tag(subject.indexes.stop) == "NN":
        return False
    if NON_PREDICATE.match(utterance.symbols, subject.indexes.stop):
        return False
    return utterance.get_symbol(subject.indexes.stop) in WORDS["finite_auxiliary"] - {"'s"}


def _opens_embedded_clause(utterance: Utterance, verb_index: int, index: int) -> bool:
    """Match "check *whether* it fits", "make *sure* it fits" and "tell them *we* are late"."""
    if utterance.tokens[index - 1].punctuation:
        return False
    symbol = utterance.symbols[index]
    preceding = utterance.symbols[max(verb_index, index - 5) : index]
    if symbol in {"what", "whether", "how", "why", "saying"}:
        return preceding[-1] != DATE or not WORDS["inquiry_verb"].isdisjoint(preceding)
    if _opens_relative_clause(utterance, index):
        return True
    if symbol in WORDS["complementizer"]:
        is_condition = symbol in {"if", "when"} and utterance.get_symbol(index + 1) in {"you", "i", "that"}
        return not WORDS["inquiry_verb"].isdisjoint(preceding) and not (is_condition and len(preceding) > 2)
    return not {"tell", "remind", "warn", "know", "ensure"}.isdisjoint(preceding[-3:]) and starts_clause(
        utterance, index
    )


def _opens_relative_clause(utterance: Utterance, index: int) -> bool:
    """Match "ring the customers *who* have not paid" and "order the parts *we* need for the boiler"."""
    if CONTACT_RELATIVE.match(utterance.symbols, index):
        return utterance.get_tag(index - 1) in {"NN", "NNS"}
    has_plural_verb = utterance.get_tag(index + 1) in {"VBP", "VBD"} and utterance.get_symbol(index + 1) != "was"
    return (
        utterance.symbols[index] in {"who", "that", "which"}
        and utterance.get_tag(index - 1) == "NNS"
        and has_plural_verb
    )


def _is_phrase_end(utterance: Utterance, verb_index: int, index: int) -> bool:
    symbols = utterance.symbols
    if CLAUSE_BREAK.match(symbols, index) or CONDITION.match(symbols, index):
        return symbols[index - 1] not in {"root", "a"}  # "root cause", "a thank you card"
    if symbols[index] in {"and", "or", "then", "plus"}:
        has_object = index > verb_index + 1
        is_new_task = has_object and (
            find_coordinated_verb(utterance, index) is not None or _joins_gerunds(utterance, verb_index, index)
        )
        is_set_off = symbols[index - 1] == DATE or bool(utterance.tokens[index - 1].punctuation)
        return (
            is_new_task
            or starts_clause(utterance, index + 1)
            or DATED_CLAUSE.match(symbols, index + 1) is not None
            or (is_set_off and not _is_in_list(utterance, verb_index, index))
        )
    if (
        utterance.tokens[index - 1].punctuation.strip("'’\"”)%")
        and utterance.tokens[index - 1].word not in WORDS["title"]
    ):
        return not _continues_after_comma(utterance, verb_index, index)
    if symbols[index - 1] == DATE:
        return symbols[index] not in WORDS["preposition"] and symbols[verb_index + 1] != DATE
    return False


def _joins_gerunds(utterance: Utterance, verb_index: int, index: int) -> bool:
    """Match the "and" of "cleaning the filter and testing the pump"."""
    are_gerunds = all(has_verb_form(utterance, other, VerbForm.GERUND) for other in (verb_index, index + 1))
    return are_gerunds and utterance.get_tag(index + 2) in OBJECT_START_TAGS


def _is_in_list(utterance: Utterance, verb_index: int, index: int) -> bool:
    """Match the "and" of "the make, the model, and the year"."""
    return any("," in token.punctuation for token in utterance.tokens[verb_index : index - 1])


def _continues_after_comma(utterance: Utterance, verb_index: int, index: int) -> bool:
    """Match a misplaced comma ("send, the report", "the report, to Ana") and a list ("cups, plates and forks")."""
    if utterance.tokens[index - 1].punctuation != "," or find_coordinated_verb(utterance, index) is not None:
        return False
    if index == verb_index + 2 and utterance.symbols[index - 1] in {"you", "me", "us"}:
        return utterance.symbols[verb_index] not in WORDS["contact_verb"] and utterance.get_tag(index) == "DT"
    if utterance.symbols[index - 1] in WORDS["object_pronoun"] | WORDS["particle"]:
        return False
    if index == verb_index + 1:
        return utterance.get_tag(index) in {"DT", "PRP$"} and not starts_clause(utterance, index)
    if utterance.get_tag(index - 1) in {"IN", "TO", "PRP$", "CC"}:
        return True
    if utterance.symbols[index - 1] in {"the", "a", "an"} or utterance.symbols[index] in {"to", "about", "of", "for"}:
        return True
    is_after_adjective = utterance.get_tag(index - 1) == "JJ" or (
        utterance.get_tag(index - 1) == "VBN" and utterance.get_tag(index - 2) == "DT"
    )
    if is_after_adjective and utterance.get_tag(index) in NOUN_TAGS - {NAME} | {"JJ", "VBN"}:
        return True
    if _is_split_compound(utterance, verb_index, index):
        return True
    following = range(index, min(index + MAX_LIST_ITEM_LENGTH, len(utterance.tokens)))
    other_index = next((i for i in following if utterance.get_tag(i) not in NOUN_TAGS | {"DT", "JJ"}), index)
    return other_index > index and utterance.symbols[other_index] == "and" and utterance.symbols[index] != NAME


def _is_split_compound(utterance: Utterance, verb_index: int, index: int) -> bool:
    """Match "redo the retention, chart by Friday", where the deadline shows that the phrase goes on."""
    start = index + (utterance.get_tag(index) == "VBG")
    rest = read_noun_phrase(utterance, start) if utterance.get_tag(start) in {"NN", "NNS"} else None
    if not rest or utterance.get_tag(index - 1) not in {"NN", "JJ"} or DATE in utterance.symbols[verb_index:index]:
        return False
    is_last = rest.indexes.stop == len(utterance.tokens)
    return is_last or utterance.symbols[rest.indexes.stop] in WORDS["preposition"] | {DATE}


def _is_counted_object(utterance: Utterance, index: int) -> bool:
    """Match "twenty rooms", as opposed to the number of "line two"."""
    phrase = read_noun_phrase(utterance, index)
    return phrase is not None and phrase.is_plural
