from collections.abc import Collection, Sequence

from analysis.plain_language.abbreviations import find_definitions, spell_out_abbreviations
from analysis.plain_language.jargon import replace_jargon, replace_shall
from analysis.plain_language.splitting import split_long_sentences
from analysis.types import Segment


def simplify_texts(texts: Sequence[str], *, segments: Sequence[Segment] = (), names: Collection[str] = ()) -> list[str]:
    """`segments` is the source, which can define abbreviations of its own. No word of `names` is replaced."""
    definitions = find_definitions(segments)
    name_words = {word for name in names for word in name.split()}
    plain_texts = (replace_shall(replace_jargon(text, name_words)) for text in texts)
    return [split_long_sentences(spell_out_abbreviations(text, definitions, name_words)) for text in plain_texts]
