"""Maps words and fixed phrases to the terminal symbols of the grammar and to their values."""

from collections.abc import Iterator
from itertools import chain
from typing import Any

from analysis.deadlines.holiday_dates import Holiday
from analysis.deadlines.word_lists import WORD_LISTS, read_data_file

Entry = tuple[str, str, Any]  # phrase, symbol, value

SYMBOL_BY_LIST_NAME = {
    "named_times": "TIME",
    "meals": "MEAL",
    "day_ends": "DAY_END",
    "day_parts": "DAY_PART",
    "time_zones": "TIME_ZONE",
    "same_day_phrases": "SAME_DAY",
    "vague_phrases": "VAGUE",
    "undated_periods": "UNDATED_PERIOD",
    "event_nouns": "EVENT_NOUN",
}


def spell_numbers(unit_names: list[str], tens_names: list[str]) -> dict[str, int]:
    """Return the spellings below 100: "seven", "twenty", "twenty seven", or the ordinals for ordinal names."""
    numbers = {name: value for value, name in enumerate(unit_names, start=1)}
    numbers |= {name: tens * 10 for tens, name in enumerate(tens_names, start=2)}
    for tens, prefix in enumerate(WORD_LISTS["cardinal_tens"], start=2):
        numbers |= {f"{prefix} {name}": tens * 10 + value for value, name in enumerate(unit_names[:9], start=1)}
    return numbers


def generate_number_entries() -> Iterator[Entry]:
    for phrase, value in spell_numbers(WORD_LISTS["ordinals"], WORD_LISTS["ordinal_tens"]).items():
        yield phrase, "ORDINAL", value
    for phrase, value in spell_numbers(WORD_LISTS["cardinals"], WORD_LISTS["cardinal_tens"]).items():
        yield phrase, "NUMBER", value
        if value >= 10:
            for century in ("twenty", "two thousand", "two thousand and"):
                yield f"{century} {phrase}", "YEAR", 2000 + value


def generate_calendar_entries() -> Iterator[Entry]:
    for symbol, list_name, first_value in (("WEEKDAY", "weekdays", 0), ("MONTH", "months", 1)):
        for value, names in enumerate(WORD_LISTS[list_name], start=first_value):
            for name in names:
                yield name, f"AMBIGUOUS_{symbol}" if name in WORD_LISTS["ambiguous_names"] else symbol, value
    for value, names in enumerate(WORD_LISTS["weekdays"]):
        yield f"{names[0]}s", "PLURAL_WEEKDAY", value


def generate_holiday_entries() -> Iterator[Entry]:
    for fields in read_data_file("holidays.toml")["holidays"]:
        names = fields.pop("names")
        for name in names:
            for possessive in ("'s", "s", ""):
                yield name.replace("'s", possessive), "HOLIDAY", Holiday(names[0], **fields)


def generate_phrase_entries() -> Iterator[Entry]:
    for list_name, symbol in SYMBOL_BY_LIST_NAME.items():
        yield from ((phrase, symbol, phrase) for phrase in WORD_LISTS[list_name])
    for noun, verbs in WORD_LISTS["event_verbs"].items():
        yield from ((verb, "EVENT_VERB", noun) for verb in verbs)
    for word, variants in WORD_LISTS["synonyms"].items():
        yield from ((variant, word, word) for variant in variants)


LEXICON = {
    tuple(phrase.replace("'s", " 's").split()): (symbol, value)
    for phrase, symbol, value in chain(
        generate_number_entries(), generate_calendar_entries(), generate_holiday_entries(), generate_phrase_entries()
    )
}
MAX_PHRASE_LENGTH_BY_FIRST_WORD = {words[0]: len(words) for words in sorted(LEXICON, key=len)}
