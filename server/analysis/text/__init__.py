"""English language plumbing for all of `analysis`. Import from this package, not from its modules.

Word lists
    load_word_list(path)         One lower-case word or phrase a line, `#` comments -> frozenset (cached)
    load_word_map(path)          `key: value` lines -> dict (cached)
    load_word_classes(path)      `[name]` headings over comma-separated phrases -> dict of frozensets (cached)
    STOP_WORDS                   Function words and conversational filler
Tokens
    tokenize(text)               -> list[Token]: `text`, `word`, `tag`, `start`, `end`, `punctuation`
                                 Contractions are split ("I'll" has the words "i", "will"); punctuation is no token
    join_tokens(tokens)          The inverse of `tokenize`
    capitalize_first(text)
Words
    stem_word(word), get_content_stems(text_or_tokens), get_lemma(word, "VERB" | "NOUN"), inflect_verb(lemma, tag)
    is_base_verb(word), is_noun(word), is_common_word(word), get_zipf_frequency(word), get_rarity(word)
Disfluencies
    remove_disfluencies(tokens)  Drops "um", ", you know,", stutters and repeats
    strip_discourse_markers(tokens)   Drops a leading "Okay, so, yeah"
    clean_text(text)             Both, from text to text
Sentences
    build_sentences(segments)    -> list[Sentence]: `speaker`, `tokens`, `words`, `text`, `segment_indexes`
                                 Joins what the recogniser split at a pause, and removes disfluencies
Rules
    TokenPattern("i (will | shall) <adverb>* (?P<verb> _)", word_classes).search(sentence.words)
"""

from analysis.text.disfluencies import clean_text, remove_disfluencies, strip_discourse_markers
from analysis.text.lexicon import get_lemma, inflect_verb, is_base_verb, is_common_word, is_noun
from analysis.text.patterns import TokenMatch, TokenPattern
from analysis.text.rarity import get_rarity, get_zipf_frequency
from analysis.text.sentences import Sentence, build_sentences
from analysis.text.stems import STOP_WORDS, get_content_stems, stem_word
from analysis.text.tokens import Token, capitalize_first, join_tokens, tokenize
from analysis.text.word_lists import load_word_classes, load_word_list, load_word_map

__all__ = [
    "STOP_WORDS",
    "Sentence",
    "Token",
    "TokenMatch",
    "TokenPattern",
    "build_sentences",
    "capitalize_first",
    "clean_text",
    "get_content_stems",
    "get_lemma",
    "get_rarity",
    "get_zipf_frequency",
    "inflect_verb",
    "is_base_verb",
    "is_common_word",
    "is_noun",
    "join_tokens",
    "load_word_classes",
    "load_word_list",
    "load_word_map",
    "remove_disfluencies",
    "stem_word",
    "strip_discourse_markers",
    "tokenize",
]
