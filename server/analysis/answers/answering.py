from analysis.answers.brief_answers import answer_from_amounts, answer_from_brief
from analysis.answers.content import Content
from analysis.answers.models import Models, load_models
from analysis.answers.source_answers import answer_from_source
from analysis.types import Answer


def answer_question(question: str, content: Content, *, models: Models | None = None) -> Answer | None:
    """Return None when `content` does not cover the question. Cross-validation passes its own `models`."""
    return (
        answer_from_brief(question, content)
        or answer_from_source(question, content, models or load_models())
        or answer_from_amounts(question, content)
    )
