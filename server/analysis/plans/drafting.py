from collections.abc import Mapping
from contextlib import suppress

from analysis.plans.classification import select_work_kind
from analysis.plans.request import PlanRequest
from analysis.plans.scheduling import schedule_steps
from analysis.plans.source_context import find_constraints, find_requester
from analysis.plans.task_phrases import TaskPhrases, format_definite_phrase, format_phrase, is_plural, parse_task
from analysis.plans.vocabulary import WorkKind
from analysis.text import capitalize_first, is_common_word

MAX_PHRASE_WORD_COUNT = 9


def draft_plan(request: PlanRequest) -> list[str]:
    """Return three to seven steps, without their numbers."""
    phrases = parse_task(request.task.text)
    kind = select_work_kind(phrases)
    fields = {"task": format_task(phrases, kind) or request.task.text, **build_phrase_fields(phrases)}
    steps = [fill_template(template, fields) for template in kind.steps]
    if constraints := find_constraints(request):
        steps.insert(1, f"Keep in mind: {' '.join(f'“{constraint}”' for constraint in constraints)}")
    if " and " in (request.task.owner or "") and not constraints:
        steps.insert(0, f"Agree how {request.task.owner} will divide the work.")
    requester = find_requester(request)
    if requester and requester not in request.task.text:
        steps.append(f"Let {requester} know that it is done.")
    return schedule_steps(steps, request)


def format_task(phrases: TaskPhrases, kind: WorkKind) -> str:
    """Give "Tax return" the verb of its kind: "file the tax return"."""
    text = format_phrase(phrases.tokens)
    if phrases.verb:
        return text[0].lower() + text[1:] if text[1:2].islower() else text
    if not kind.verbs:
        return text
    first, *other_tokens = phrases.tokens
    if is_common_word(first.word) and not any(token.word == "'s" for token in other_tokens[:1]):
        first = first._replace(text=first.text if first.text.isupper() else first.word)
    return f"{kind.verbs[0]} {format_definite_phrase([first, *other_tokens])}"


def build_phrase_fields(phrases: TaskPhrases) -> dict[str, str]:
    named_phrases = {"object": phrases.object, "recipient": phrases.recipient, "topic": phrases.topic}
    fields = {
        name: format_definite_phrase(phrase)
        for name, phrase in named_phrases.items()
        if phrases.verb and 0 < len(phrase) <= MAX_PHRASE_WORD_COUNT
    }
    return {**fields, "it": "them" if "object" in fields and is_plural(phrases.object) else "it"}


def fill_template(template: str, fields: Mapping[str, str]) -> str:
    *alternatives, default = template.split(" | ")
    for alternative in alternatives:
        with suppress(KeyError):
            return capitalize_first(alternative.format_map(fields))
    return capitalize_first(default.format_map(fields))
