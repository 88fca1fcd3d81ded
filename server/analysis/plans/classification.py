"""Picks the kind of work that a task is."""

from analysis.plans.task_phrases import TaskPhrases, get_head_noun
from analysis.plans.vocabulary import WORDS, WorkKind, load_work_kinds
from analysis.text import get_lemma


def select_work_kind(phrases: TaskPhrases) -> WorkKind:
    kinds = load_work_kinds()
    nouns = {get_lemma(token.word, "NOUN") for token in phrases.object}
    if not phrases.verb:
        return next((kind for kind in kinds.values() if nouns.intersection(kind.implied_by)), kinds["goal"])
    if is_causative(phrases):
        return kinds["have_done"]
    verb = get_intended_verb(phrases)
    candidates = [kind for kind in kinds.values() if verb in kind.verbs]
    candidates = candidates or [kind for kind in kinds.values() if verb.removesuffix(" up") in kind.verbs]
    matching_kinds = [
        *(kind for kind in candidates if get_head_noun(phrases.object) in kind.nouns),
        *(kind for kind in candidates if is_about_software(phrases) and "software" in kind.nouns),
        *(kind for kind in candidates if not kind.nouns),
        *(kind for kind in candidates if nouns.intersection(kind.nouns)),
    ]
    return matching_kinds[0] if matching_kinds else kinds["other"]


def is_causative(phrases: TaskPhrases) -> bool:
    """Example: "Get the sign straightened"."""
    last_word = phrases.object[-1].word if len(phrases.object) > 1 else ""
    return phrases.verb in ("get", "have") and last_word.endswith("ed") and get_lemma(last_word, "VERB") != last_word


def get_intended_verb(phrases: TaskPhrases) -> str:
    """Return "send" for "Email Ana the report", and "tell" for "Email Ana about the report"."""
    if phrases.recipient and phrases.verb in WORDS["messaging_verb"]:
        is_recipient_first = not phrases.object or phrases.recipient[0].start < phrases.object[0].start
        if is_recipient_first or phrases.verb == "give":
            return "send" if phrases.object else "tell"
    return phrases.verb


def is_about_software(phrases: TaskPhrases) -> bool:
    """Example: "Fix the sorting on the dashboard", but not "Write an announcement about the dashboard"."""
    has_software_noun = any(get_lemma(token.word, "NOUN") in WORDS["software"] for token in phrases.tokens[1:])
    return has_software_noun and get_head_noun(phrases.object) not in WORDS["document"]
