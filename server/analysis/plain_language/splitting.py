"""Splits a long sentence where both parts keep their meaning by themselves."""

import re
from collections.abc import Iterator

from analysis.plain_language.glossary import WORDS
from analysis.text import capitalize_first, is_base_verb, tokenize

MAX_SENTENCE_WORD_COUNT = 16
MIN_CLAUSE_WORD_COUNT = 4
MAX_SUBJECT_WORD_COUNT = 6
FINITE_TAGS = ("MD", "VBZ", "VBD", "VBP")
SUBJECT_START_TAGS = ("DT", "PRP", "NN", "JJ", "EX", "CD")

SENTENCE_GAP_PATTERN = re.compile(r"(?<=[a-z\d%)]{3}[.?!]) (?=[A-Z])")
CLAUSE_LINKS = {
    "; however, ": "But ",
    "; ": "",
    ", and ": "",
    ", but ": "But ",
    " but ": "But ",
    ", so ": "So ",
    ", although ": "But ",
    ", whereas ": "But ",
}
LIST_ITEM_PATTERN = re.compile(r", \S+(?: \S+){0,2}$")
REASON_PATTERN = re.compile(r",? because ")
RESULT_PATTERN = re.compile(r", which (?=(?:will |would |could |may )?(?:means?|meant|makes?|leaves?|puts?|causes?)\b)")
CONDITION_PATTERN = re.compile(r", (as long as|unless) ")
SECOND_MODAL_PATTERN = re.compile(r",? (and|but) (?=(?:must|will|may|can) )")
SUBJECT_PATTERN = re.compile(rf"((?:[\w'’-]+ ){{1,{MAX_SUBJECT_WORD_COUNT}}}?)(?:must|will|may|can|is|are) ")
DECISION_PATTERN = re.compile(r"((?:\w+ ){1,3}?)(decided|agreed|plans?) to (.+?),? and to (\w+)(.+)")

Split = tuple[str, str]


def split_long_sentences(text: str) -> str:
    return " ".join(map(split_sentence, SENTENCE_GAP_PATTERN.split(text)))


def split_sentence(sentence: str) -> str:
    if len(sentence.split()) <= MAX_SENTENCE_WORD_COUNT:
        return sentence
    rules = (split_clauses, split_reason, split_result, split_condition, split_predicates, split_decisions)
    splits = [split for rule in rules for split in rule(sentence) if is_complete(split[0])]
    if not splits:
        return sentence
    first, second = min(splits, key=lambda split: abs(len(split[0]) - len(split[1])))
    return f"{split_sentence(first.removesuffix('.') + '.')} {split_sentence(capitalize_first(second))}"


def split_clauses(sentence: str) -> Iterator[Split]:
    """Example: "Sales rose in March, but the margin fell"."""
    for link, opening in CLAUSE_LINKS.items():
        for match in re.finditer(link, sentence):
            if starts_with_clause(sentence[match.end() :]) and not LIST_ITEM_PATTERN.search(sentence[: match.start()]):
                yield sentence[: match.start()].rstrip(","), opening + sentence[match.end() :]


def split_reason(sentence: str) -> Iterator[Split]:
    """Example: "The launch moves because the parts are late." A negation or an "only" can apply to the reason."""
    for match in REASON_PATTERN.finditer(sentence):
        if WORDS["reason_modifier"].isdisjoint(token.word for token in tokenize(sentence[: match.start()])):
            yield sentence[: match.start()], f"This is because {sentence[match.end() :]}"


def split_result(sentence: str) -> Iterator[Split]:
    """Example: "The parts are late, which means that the launch moves"."""
    for match in RESULT_PATTERN.finditer(sentence):
        yield sentence[: match.start()], f"This {sentence[match.end() :]}"


def split_condition(sentence: str) -> Iterator[Split]:
    """Example: "The lease renews each year, unless the tenant gives notice"."""
    for match in CONDITION_PATTERN.finditer(sentence):
        if ", " not in sentence[match.end() :]:
            yield sentence[: match.start()], f"This applies {match[1]} {sentence[match.end() :]}"


def split_predicates(sentence: str) -> Iterator[Split]:
    """Example: "The tenant must pay the rent and must insure the property"."""
    subject = SUBJECT_PATTERN.match(sentence)
    for match in SECOND_MODAL_PATTERN.finditer(sentence):
        if subject and count_finite_verbs(sentence[: match.start()]) == 1:
            opening = "But " + lowercase_article(subject[1]) if match[1] == "but" else subject[1]
            yield sentence[: match.start()], opening + sentence[match.end() :]


def split_decisions(sentence: str) -> Iterator[Split]:
    """Example: "The team decided to move the launch and to hire a tester"."""
    if (match := DECISION_PATTERN.fullmatch(sentence)) and is_base_verb(match[4]):
        subject, verb, first_action, second_verb, rest = match.groups()
        yield f"{subject}{verb} to {first_action}", f"{subject}also {verb} to {second_verb}{rest}"


def is_complete(text: str) -> bool:
    """A condition ("If it rains, …") or a report ("Ana said …") also governs what follows it, so it is not cut off."""
    words = [token.word for token in tokenize(text)]
    has_open_mark = text.count("(") != text.count(")") or text.count("“") != text.count("”") or text.count('"') % 2
    if has_open_mark or ": " in text or len(words) < MIN_CLAUSE_WORD_COUNT or words[0] in WORDS["preposition"]:
        return False
    return WORDS["scope_word"].isdisjoint(words) and count_finite_verbs(text) > 0


def starts_with_clause(text: str) -> bool:
    tokens = tokenize(text)
    if len(tokens) < MIN_CLAUSE_WORD_COUNT or not tokens[0].tag.startswith(SUBJECT_START_TAGS):
        return False
    for token in tokens[: MAX_SUBJECT_WORD_COUNT + 1]:
        if token.tag in FINITE_TAGS:
            return True
        if token.punctuation or token.word in ("that", "which", "who"):
            break
    return False


def count_finite_verbs(text: str) -> int:
    """The tagger takes most past tenses for participles, so one of those counts when there is no other verb."""
    tags = [token.tag for token in tokenize(text)]
    return sum(tag in FINITE_TAGS for tag in tags) or int("VBN" in tags)


def lowercase_article(text: str) -> str:
    return text[0].lower() + text[1:] if text.split()[0].lower() in WORDS["determiner"] | {"we", "they"} else text
