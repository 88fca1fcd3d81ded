"""Estimates for each task of a long meeting the probability that a note taker would list it.

An hour of talk has dozens of sentences with the grammar of a task, and most of them only think aloud.
`manage.py train_action_items` fits the weights.
"""

from itertools import pairwise

from analysis.action_items.meeting import Meeting
from analysis.action_items.mentions import Task
from analysis.action_items.vocabulary import DATA_DIRECTORY, DATE, NAME, WORDS
from analysis.linear_model import build_unit_vector, load_linear_model
from analysis.text import get_lemma

MODEL_PATH = DATA_DIRECTORY / "relevance_model.json"
NEAR_UTTERANCE_COUNT = 5
POSITION_LIMITS = (0.1, 0.7, 0.85, 0.93)
CATEGORY_VALUE = 0.4
VERB_CLASSES = ("frequent_task_verb", "deliberate_verb", "contact_verb", "document_verb", "generic_verb", "work_verb")
NOUN_CLASSES = ("document_noun", "role_noun", "relational_noun", "abstract_noun")


def predict_relevance(meeting: Meeting, task: Task) -> float:
    return load_linear_model(MODEL_PATH).predict_probability(extract_features(meeting, task))


def extract_features(meeting: Meeting, task: Task) -> dict[str, float]:
    """Describe how the task is worded, what is said around it, and how late in the meeting it comes up."""
    candidate = task.main_mention.candidate
    index = candidate.utterance.index
    lead = candidate.utterance.symbols[max(0, candidate.start - 3) : candidate.verb_index]
    near = meeting.utterances[max(0, index - NEAR_UTTERANCE_COUNT) : index + NEAR_UTTERANCE_COUNT + 1]
    position = task.utterances[-1].index / len(meeting.utterances)
    categories = [*_list_categories(task), *(f"position>{limit}" for limit in POSITION_LIMITS if position > limit)]
    return {
        **dict.fromkeys(categories, CATEGORY_VALUE),
        **build_unit_vector("lead", [*lead, *map(" ".join, pairwise(lead))]),
        **build_unit_vector("word", candidate.symbols),
        **build_unit_vector("near", (symbol for other in near for symbol in other.symbols if symbol != DATE)),
    }


def _list_categories(task: Task) -> list[str]:
    mention = task.main_mention
    candidate = mention.candidate
    nouns = {get_lemma(symbol, "NOUN") for symbol in candidate.symbols[1:]}
    return [
        f"construction={candidate.construction.name}",
        f"act={candidate.act.name}",
        f"status={task.status.name}",
        f"verb={candidate.verb}",
        f"has_owner={task.owner is not None}",
        f"has_name={NAME in candidate.utterance.symbols}",
        f"is_anaphoric={mention.wording.is_anaphoric}",
        f"is_answered={len(task.utterances) > 1}",
        *(name for name in VERB_CLASSES if candidate.verb in WORDS[name]),
        *(name for name in NOUN_CLASSES if not nouns.isdisjoint(WORDS[name])),
    ]
