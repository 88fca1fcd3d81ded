"""Judges from its neighbouring words whether a word is used as a name."""

from collections.abc import Sequence

from analysis.action_items.vocabulary import WORDS, compile_pattern
from analysis.text import Sentence, Token, is_base_verb, is_common_word

NON_NAME_PREDECESSOR_TAGS = frozenset({"DT", "PRP$", "CD"})
AFTER_FIRST_NAME = frozenset({"to", "'s", "is", "has", "said", "says", "i", "we", "and", "the", "think", "if"})
AFTER_NAME_OR_VERB = frozenset({"you", "your", "i", "we", "they", "what", "how", "where", "anything", "do", "be"})
AFTER_NAME = compile_pattern(
    """(can | could | would | will | do | did | are | have) you | you | your | please | what | how | where | anything
    | (is | 's | are) going to | will | can | needs to | has (agreed | offered) | and i | here $ | <honorific>
    | (said | says | say | reckons) (he | she) | to <work_verb> (the | a | an)"""
)
TEAM_PREDICATE = compile_pattern("will | are | is going | (have | has) (agreed | offered | promised) | to <work_verb>")
QUESTION_TO_NAME = compile_pattern("(can | could | would | will) you | ^ how (is | are)")
MONTH_LEAD = compile_pattern(
    """((?! loop | bring | copy | rope) _ in | until | till | since | last | next | maybe
    | (move | moved | push | pushed | postpone | postponed | delay | delayed) _{1,4} to) $"""
)
BEFORE_NAME = compile_pattern(
    """(thanks | thank you | cheers | hi | hello | hey | morning | i am | this is | it is | name is
    | (speaking | talking) (to | with) | over to | you | (you | me) and | <title>) $"""
)


def is_capitalized_inside_sentence(tokens: Sequence[Token], index: int) -> bool:
    return index > 0 and tokens[index].start > 0 and tokens[index].text[0].isupper()


def is_capitalized_word(tokens: Sequence[Token], index: int) -> bool:
    """Match a nickname that is an ordinary word, such as "Skip"."""
    word = tokens[index].word
    is_other_word = word == "i" or word in WORDS["team"] or word in WORDS["non_name"]
    return is_capitalized_inside_sentence(tokens, index) and is_common_word(word) and not is_other_word


def is_team_name(sentence: Sentence, index: int) -> bool:
    """Match the capitalised ordinary word of "and Acquisitions will order the books"."""
    if not is_capitalized_word(sentence.tokens, index) or not TEAM_PREDICATE.match(sentence.words, index + 1):
        return False
    return sentence.tokens[index].tag in {"NN", "NNS", "VBG"} and sentence.words[index - 1] in WORDS["opener"]


def is_nickname(tokens: Sequence[Token], index: int) -> bool:
    """Match the last word of "We have a creek, Rusty", but not of "Yes, Chief"."""
    if index != len(tokens) - 1 or not is_capitalized_word(tokens, index) or tokens[index - 1].punctuation != ",":
        return False
    return not any(tokens[index].word in WORDS[word_class] for word_class in ("title", "role_noun", "tail", "opener"))


def is_name_position(sentence: Sentence, index: int) -> bool:
    """Match "Tendai, will you", "Tendai to send", "thanks Tendai" and "Tendai?"."""
    tokens, words = sentence.tokens, sentence.words
    if index > 0 and tokens[index - 1].tag in NON_NAME_PREDECESSOR_TAGS and not tokens[index - 1].punctuation:
        return False
    if AFTER_NAME.match(words, index + 1) or BEFORE_NAME.search(words[max(0, index - 2) : index]):
        return True
    is_first = index == 0 or words[index - 1] in WORDS["opener"]
    if index == len(words) - 1:
        return is_first or tokens[index - 1].tag not in {"IN", "TO", "NN"}
    return is_first and (
        bool(tokens[index].punctuation)
        or words[index + 1] in AFTER_FIRST_NAME
        or words[index + 1] in WORDS["work_verb"]
    )


def is_ambiguous_name_position(sentence: Sentence, index: int) -> bool:
    """Match "Will, can you" and "Mark quarantine those", but not "Will you", "I will" or "Mark the boxes"."""
    token, words = sentence.tokens[index], sentence.words
    previous_word = words[index - 1] if index else ""
    next_word = words[index + 1] if index + 1 < len(words) else ""
    if token.is_clitic or previous_word in WORDS["subject_pronoun"] | {"it", "that", "you", "to", "will", "please"}:
        return False
    if not token.punctuation and next_word in AFTER_NAME_OR_VERB:
        return token.tag != "MD" and token.word != "hope" and previous_word not in {"the", "a"}
    if not token.punctuation and next_word == "the" and is_base_verb(token.word):
        return False
    is_first = index == 0 or previous_word in WORDS["opener"]
    if not next_word and not is_first:
        return BEFORE_NAME.search(words[max(0, index - 2) : index]) is not None
    return is_name_position(sentence, index) or (is_first and token.tag != "MD" and is_base_verb(next_word))


def is_plain_address(sentence: Sentence, index: int) -> bool:
    """Match "Okay, joy, could you", where a recogniser wrote the name as an ordinary word."""
    is_set_off = index > 0 and bool(sentence.tokens[index - 1].punctuation) and sentence.tokens[index].tag != "MD"
    if not is_set_off:
        return False
    has_comma = "," in sentence.tokens[index].punctuation
    following = sentence.words[index + 1 :]
    return bool(QUESTION_TO_NAME.search(following) if has_comma else QUESTION_TO_NAME.match(following))


def is_other_use(sentence: Sentence, index: int) -> bool:
    """Match "North Carolina", the "'Kay" of "okay", and the month of "move the launch to June"."""
    token = sentence.tokens[index]
    if index > 0 and sentence.words[index - 1] in WORDS["place_prefix"] and not sentence.tokens[index - 1].punctuation:
        return True
    if token.word == "eve" and sentence.words[index - 1] in {"christmas", "'s"}:
        return True
    is_month = token.word in {"april", "may", "june", "august"} and (
        MONTH_LEAD.search(sentence.words[:index])
        or "".join(sentence.words[index + 1 : index + 2])[:1].isdigit()
        or sentence.words[max(0, index - 2)] == "a"
    )
    return bool(is_month) or (token.opening_punctuation == "'" and token.tag == "UH")
