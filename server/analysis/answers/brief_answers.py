"""Answers from the brief's own lines and tasks, which hold the user's edits and what later sessions changed."""

import re
from collections.abc import Collection, Sequence
from dataclasses import replace

from analysis.answers.content import Content
from analysis.answers.facts import EXPLICIT_STRENGTH, FactType, find_fact_type
from analysis.answers.matching import has_topic
from analysis.answers.questions import Question, list_name_words, parse_question
from analysis.answers.terms import WORDS, build_alternation, split_words
from analysis.dates import format_date
from analysis.types import ActionItem, Answer, BriefLine

# In order of precedence. The word class `NAME_request` holds the phrases that ask for each.
SUBJECTS = (
    "participants",
    "deadlines",
    "tasks",
    "follow_ups",
    "decisions",
    "key_numbers",
    "concerns",
    "key_points",
    "summary",
)
SUBJECT_PATTERNS = {subject: re.compile(build_alternation(f"{subject}_request")) for subject in SUBJECTS}
SCOPE_PATTERN = re.compile(build_alternation("scope"))
OWNER_SEPARATOR_PATTERN = re.compile(r",? and |, ")
EVERYONE = "Everyone"
MAX_LINE_COUNT = 20


def answer_from_brief(text: str, content: Content) -> Answer | None:
    """Return None when the question is not about the brief, or the brief has nothing on it."""
    owners = {name for task in content.brief.action_items for name in list_owners(task)} - {EVERYONE}
    people = owners | content.speakers
    exact_owners, other_text = extract_exact_names(text, owners)
    subject, topic_text = extract_subject(other_text)
    question = parse_question(topic_text, people)
    question = replace(question, speakers=question.speakers | exact_owners, fact_type=find_fact_type(text))
    if subject in ("tasks", "deadlines"):
        lines = list_requested_tasks(subject, question, content, is_own=is_first_person(text))
    elif subject == "participants":
        lines = list_participants(question, content)
    elif subject:
        lines = list_section_lines(subject, question, content)
    else:
        lines = []
    lines = lines or find_fact_lines(parse_question(text, people), content)
    return join_lines(lines, is_list=len(lines) > 1 and subject != "summary") if lines else None


def answer_from_amounts(text: str, content: Content) -> Answer | None:
    """Answer "What will it cost?", which has no topic, with a document's totals, or else with all its amounts."""
    question = parse_question(text)
    if question.fact_type != FactType.PRICE or any(term.word not in WORDS["general_amount"] for term in question.terms):
        return None
    lines = map(describe_line, content.brief.key_numbers)
    amounts = [line for line in lines if question.measure_fact_strength(line.text) == EXPLICIT_STRENGTH]
    amounts = [line for line in amounts if WORDS["general_amount"].intersection(split_words(line.text))] or amounts
    return join_lines(amounts, is_list=len(amounts) > 1) if amounts else None


def extract_exact_names(text: str, names: Collection[str]) -> tuple[set[str], str]:
    """Only their capitals tell owners such as "Will", "IT" and "Risk" from the question's own words."""
    found_names = set()
    for name in sorted(names, key=len, reverse=True):
        text, count = re.subn(rf"(?<= ){re.escape(name)}(?:['’]s)?(?!\w)", "", text)
        if count:
            found_names.add(name)
    return found_names, text


def extract_subject(text: str) -> tuple[str | None, str]:
    """Return the part of the brief that a question asks for, and the question's other words."""
    text = " ".join(split_words(text))
    subject = next((subject for subject, pattern in SUBJECT_PATTERNS.items() if pattern.search(text)), None)
    for pattern in (*SUBJECT_PATTERNS.values(), SCOPE_PATTERN):
        text = pattern.sub("", text)
    return subject, text


def is_first_person(text: str) -> bool:
    return not {"i", "my", "mine"}.isdisjoint(split_words(text))


def list_participants(question: Question, content: Content) -> list[BriefLine]:
    speakers = [segment.speaker for segment in content.segments]
    lines = [BriefLine(speaker, (speakers.index(speaker),)) for speaker in dict.fromkeys(speakers) if speaker]
    return [] if question.terms else lines


def list_section_lines(section_name: str, question: Question, content: Content) -> list[BriefLine]:
    """What one person said, and the discussion of one topic, are left to the source."""
    if question.speakers or question.fact_type or (question.terms and section_name in ("summary", "key_points")):
        return []
    lines = getattr(content.brief, section_name) or (content.brief.summary if section_name == "key_points" else ())
    return [line for line in map(describe_line, lines) if has_topic(line.text, question)]


def list_requested_tasks(subject: str, question: Question, content: Content, *, is_own: bool) -> list[BriefLine]:
    """Answer "What does Ana have to do?" and "When is the report due?". Open tasks come first, by due date."""
    if question.terms and question.fact_type not in (None, FactType.OBLIGATION, FactType.DATE, FactType.PERSON):
        return []
    people = question.speakers or (content.user_names if is_own and content.speakers else ())
    tasks = [
        task
        for task in content.brief.action_items
        if has_topic(describe_task(task).text, question)
        and (not people or is_owned_by(task, people))
        and (task.due_date or subject == "tasks")
        and (task.owner or question.fact_type != FactType.PERSON)
    ]
    tasks.sort(key=lambda task: (task.is_done, task.due_date is None, str(task.due_date)))
    return list(map(describe_task, tasks))


def find_fact_lines(question: Question, content: Content) -> list[BriefLine]:
    """Answer "Who books the venue?" from a task, and "When is the launch?" from an edited line or a decision."""
    if not question.terms:
        return []
    edited_lines = [] if question.speakers else select_fact_lines(content.edited_lines, question)
    if edited_lines or question.fact_type is None:
        return edited_lines
    tasks = [describe_task(task) for task in content.brief.action_items if is_task_fact(task, question)]
    return tasks or ([] if question.speakers else select_fact_lines(content.brief.decisions, question))


def select_fact_lines(lines: Sequence[BriefLine], question: Question) -> list[BriefLine]:
    described_lines = map(describe_line, lines)
    return [
        line for line in described_lines if has_topic(line.text, question) and question.measure_fact_strength(line.text)
    ]


def is_task_fact(task: ActionItem, question: Question) -> bool:
    """The question must name the action: the due date of "Book the party" does not answer "When is the party?"."""
    facts = {FactType.DATE: task.due_date, FactType.PERSON: task.owner}
    if question.fact_type is None or not facts.get(question.fact_type) or not has_topic(task.text, question):
        return False
    verb = task.text.partition(" ")[0]
    single_terms = (replace(question, terms=(replace(term, is_required=True),)) for term in question.terms)
    has_action = any(has_topic(verb, single_term) for single_term in single_terms)
    return has_action and (not question.speakers or is_owned_by(task, question.speakers))


def list_owners(task: ActionItem) -> list[str]:
    return OWNER_SEPARATOR_PATTERN.split(task.owner) if task.owner else []


def is_owned_by(task: ActionItem, people: Collection[str]) -> bool:
    """Take "Priya" and "Priya Nair" for one person, and "Priya Nair" and "Priya Shah" for two."""
    names = [set(list_name_words(person)) for person in people]
    owner_names = [set(list_name_words(owner)) for owner in list_owners(task)]
    return task.owner == EVERYONE or any(name <= owner or owner <= name for name in names for owner in owner_names)


def describe_task(task: ActionItem) -> BriefLine:
    """Example: "Ana: Send the report (deadline: Friday 5 March 2027)"."""
    owner = f"{task.owner}: " if task.owner else ""
    notes = [f"deadline: {format_date(task.due_date)}"] if task.due_date else []
    notes += ["already done"] if task.is_done else []
    suffix = f" ({', '.join(notes)})" if notes else ""
    return BriefLine(f"{owner}{task.text.rstrip('.')}{suffix}", task.segment_indexes)


def describe_line(line: BriefLine) -> BriefLine:
    return BriefLine(f"{line.label}: {line.text}", line.segment_indexes) if line.label else line


def join_lines(lines: Sequence[BriefLine], *, is_list: bool) -> Answer:
    """Each line has one citation, its first."""
    listed_lines, omitted_count = lines[:MAX_LINE_COUNT], len(lines[MAX_LINE_COUNT:])
    texts = [f"• {line.text}" if is_list else line.text for line in listed_lines]
    texts += [f"The brief has {omitted_count} more."] if omitted_count else []
    segment_indexes = dict.fromkeys(index for line in listed_lines for index in line.segment_indexes[:1])
    return Answer(("\n" if is_list else " ").join(texts), tuple(segment_indexes))
