import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace

from analysis.answers import Content, answer_from_brief
from analysis.language_model.client import OllamaClient
from analysis.language_model.condensing import Condenser, build_passages, join_citations
from analysis.language_model.schemas import PLAIN_TEXT_SCHEMA, PLAN_SCHEMA
from analysis.plain_language import simplify_texts
from analysis.plans import PlanRequest
from analysis.plans.scheduling import schedule_steps
from analysis.plans.source_context import list_context_indexes
from analysis.types import Answer, BriefDraft, Segment

SUMMARY_INSTRUCTION = (
    "Summarize the passages of a meeting or a document in two to four sentences: the subject, the main facts and "
    "the outcome. Cite the passages that support each sentence. Copy dates as they are written."
)
ANSWER_INSTRUCTION = (
    "Answer the question from the passages in one or two sentences, and cite the passages that support each, best "
    "first. Copy dates as they are written. Return no sentences if the passages do not state the fact asked for."
)
CONSTRAINT_INSTRUCTION = (
    "List what the passages say about the people, limits and conditions of the task. "
    "Return no sentences if they say nothing about them."
)
PLAN_INSTRUCTION = (
    "Write three to six short, concrete steps that complete the task and respect its constraints. "
    "Start each with a verb. Write no step numbers and no dates."
)
PLAIN_INSTRUCTION = (
    "Rewrite the text in short sentences and everyday words, and spell out abbreviations. Keep its meaning, and copy "
    "names, numbers and dates exactly. Return a text that is already plain unchanged."
)
NUMBER_PATTERN = re.compile(r"[$£€¥₹]?\d+(?:[.,:/]\d+)*%?")
INNER_NAME_PATTERN = re.compile(r"(?<=[\w,] )[A-Z][a-z]+")


@dataclass(frozen=True)
class LanguageModelWriter:
    """Implements `analysis.writer.Writer`. Tasks and their dates never come from the model."""

    client: OllamaClient

    def revise_summary(self, brief: BriefDraft, segments: Sequence[Segment]) -> BriefDraft:
        condenser = Condenser(self.client, SUMMARY_INSTRUCTION, max_sentence_count=4)
        return replace(brief, summary=tuple(condenser.condense_passages(build_passages(segments))) or brief.summary)

    def answer_question(self, question: str, content: Content) -> Answer | None:
        if answer := answer_from_brief(question, content):
            return answer
        condenser = Condenser(self.client, ANSWER_INSTRUCTION, max_sentence_count=2, data={"question": question})
        sentences = condenser.condense_passages(build_passages(content.segments))
        return Answer(" ".join(line.text for line in sentences), join_citations(sentences)) if sentences else None

    def simplify_texts(self, texts: Sequence[str], *, segments: Sequence[Segment], names: Collection[str]) -> list[str]:
        """The model starts from the built-in version, which is kept when the model changes a name or a number."""
        plain_texts = []
        for text in simplify_texts(texts, segments=segments, names=names):
            rewritten_text = self.client.generate_json(PLAIN_INSTRUCTION, {"text": text}, PLAIN_TEXT_SCHEMA)["text"]
            plain_texts.append(rewritten_text if has_same_facts(text, rewritten_text, names) else text)
        return plain_texts

    def draft_plan(self, request: PlanRequest) -> list[str]:
        task = {"task": request.task.text, "owner": request.task.owner or ""}
        passages = build_passages([request.segments[index] for index in list_context_indexes(request)])
        condenser = Condenser(self.client, CONSTRAINT_INSTRUCTION, max_sentence_count=4, data=task)
        constraints = [line.text for line in condenser.condense_passages(passages)]
        days_left = (request.task.due_date - request.today).days if request.task.due_date else None
        data = {**task, "constraints": constraints, "days_left": days_left}
        return schedule_steps(self.client.generate_json(PLAN_INSTRUCTION, data, PLAN_SCHEMA)["steps"], request)


def has_same_facts(text: str, rewritten_text: str, names: Collection[str]) -> bool:
    expected_names = [*INNER_NAME_PATTERN.findall(text), *(name for name in names if name in text)]
    has_same_numbers = set(NUMBER_PATTERN.findall(text)) == set(NUMBER_PATTERN.findall(rewritten_text))
    return has_same_numbers and all(name in rewritten_text for name in expected_names)
