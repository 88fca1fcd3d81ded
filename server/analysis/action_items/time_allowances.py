"""Finds lengths of time that set a deadline without a preposition: "Give me ten days"."""

from collections.abc import Iterator, Sequence

from analysis.action_items.vocabulary import compile_pattern

LEAD = """(give (me | us | you | it | him | her) | (i | we) (will | would)? need | you have got? | say | said | allow
    | (figure | reckon | count) on
    | call it | (it | that | ^) (will | would | should) <padding>* take (me | us)? | ^ <opener>* (is | would)?)"""
APPROXIMATELY = "(about | around | maybe | probably | roughly | say)"
COUNT = "(a couple of? | (?! the | this | that | next | last | every | each | all | per) _)"
UNIT = "((working | business | more)? (day | days | week | weeks | fortnight | month | months))"
FOLLOWER = """($ | for (it | that | those) | tops | max | at most | or so | if | and | then | should | is | i | maybe
    | enough | though | please | okay | be | do | work)"""
TIME_ALLOWANCE = compile_pattern(f"{LEAD} {APPROXIMATELY}* (?P<duration> {COUNT} {UNIT}) (?= {FOLLOWER})")


def find_time_allowances(words: Sequence[str]) -> Iterator[range]:
    """Yield the token indexes of the length in "You have one week", "I need three weeks for it" or "A fortnight"."""
    for match in TIME_ALLOWANCE.finditer(words):
        yield range(match.groups["duration"].start, match.groups["duration"].stop)
