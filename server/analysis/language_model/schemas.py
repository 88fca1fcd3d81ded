"""The JSON schemas of the model's replies."""

from typing import Any

from analysis.plans.scheduling import MAX_STEP_COUNT, MIN_STEP_COUNT

Schema = dict[str, Any]

SENTENCE_SCHEMA = {"type": "string", "minLength": 1, "maxLength": 400}
MAX_CITATION_COUNT = 3


def build_object_schema(**properties: Schema) -> Schema:
    return {"type": "object", "properties": properties, "required": list(properties), "additionalProperties": False}


def build_array_schema(items: Schema, min_count: int, max_count: int) -> Schema:
    return {"type": "array", "items": items, "minItems": min_count, "maxItems": max_count}


def build_cited_sentences_schema(*, passage_count: int, max_sentence_count: int) -> Schema:
    passage_id = {"type": "integer", "minimum": 0, "maximum": passage_count - 1}
    passage_ids = build_array_schema(passage_id, 1, MAX_CITATION_COUNT)
    sentence = build_object_schema(text=SENTENCE_SCHEMA, passage_ids=passage_ids)
    return build_object_schema(sentences=build_array_schema(sentence, 0, max_sentence_count))


PLAIN_TEXT_SCHEMA = build_object_schema(text={"type": "string", "minLength": 1})
PLAN_SCHEMA = build_object_schema(steps=build_array_schema(SENTENCE_SCHEMA, MIN_STEP_COUNT, MAX_STEP_COUNT))
