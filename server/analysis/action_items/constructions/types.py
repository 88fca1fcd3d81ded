"""What a construction says about the task that it introduces."""

from dataclasses import dataclass
from enum import Enum, auto

from analysis.text import TokenPattern


class SpeechAct(Enum):
    COMMITMENT = auto()  # The speaker will do it.
    OFFER = auto()  # The speaker would do it.
    REQUEST = auto()  # The addressee is to do it.
    ASSIGNMENT = auto()  # The subject, a third party, is to do it.
    NEED = auto()  # It is to be done, and nobody has taken it yet.
    PLAN = auto()  # "We" will do it, which is more often a decision than a task.
    OMISSION = auto()  # It may not have been done yet. It is a task once someone says "I'll do it".


class VerbForm(Enum):
    INFINITIVE = auto()
    GERUND = auto()
    PRESENT = auto()  # "Ana sends"
    PARTICIPLE = auto()  # "nobody has sent"
    RESULT = auto()  # The task's object stands before the verb: "I need the gate fixed".
    PASSIVE_CLAUSE = auto()  # The task's object stands before an auxiliary and the verb: "has the gate been fixed".
    DELAYED_INFINITIVE = auto()  # The task's object stands before "to" and the verb: "I have the gate to fix".
    ACTION_NOUN = auto()  # As PASSIVE, with a noun that is also the verb: "the gate needs a repair".
    ABSENT = auto()  # Only the object follows, and `implied_verb` is the verb: "I owe her a quote".
    PASSIVE = auto()  # The task's object stands before the pattern: "the gate needs fixing".


@dataclass(frozen=True)
class Construction:
    """A tentative construction is a task only with more evidence: a deadline, an acceptance or a volunteer.

    One that `needs_deadline` also states habits and facts, so it is ignored unless it has an object and a deadline.
    """

    act: SpeechAct
    pattern: TokenPattern
    verb_form: VerbForm = VerbForm.INFINITIVE
    is_tentative: bool = False
    is_clause_initial: bool = False
    needs_deadline: bool = False
    implied_verb: str | None = None
    name: str = ""
