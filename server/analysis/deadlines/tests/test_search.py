import re
from datetime import date

import pytest

from analysis.deadlines import find_deadlines

WEDNESDAY = date(2027, 3, 3)


def mark_deadlines(text):
    """Return `text` with each deadline in square brackets."""
    for deadline in reversed(find_deadlines(text, reference_date=WEDNESDAY)):
        text = f"{text[: deadline.start]}[{deadline.expression}]{text[deadline.end :]}"
    return text


def find_due_dates(text):
    return [deadline.due_date for deadline in find_deadlines(text, reference_date=WEDNESDAY)]


@pytest.mark.parametrize(
    "expected",
    [
        "Send the report [by 5 pm on Friday].",
        "Send it [no later than Friday, March 5th, at noon].",
        "Hand it in [by Friday at the latest].",
        "Hand it in [tomorrow].",
        "I'll do it [now].",
        "I'll do it [first thing].",
        "Run it [overnight].",
        "Send it [the 15th].",
        "Send it [this week or next].",
        "Send it [by mid to late June].",
        "Send it [by the new year].",
        "Reply [within 14 days of the date of this letter].",
        "Send it over [Monday].",
        "Order lunch [tomorrow].",
        "Finish them all [today].",
        "I'll spend two hours [on Friday].",
        "Have it ready [for Monday].",
        "[Friday]'s fine.",
        "[Give me a couple of days].",
        "Draft it [by noon] and send it [on Monday].",
        "[On Friday] I'll send it by noon.",
        "Book the room for the June 5th party [by Friday].",
        "Print them [before Friday's meeting].",
        "Print them [before tomorrow]'s run.",
        "Get them printed [for Monday].",
        "That can't wait past [Friday].",
        "Print them [before the board meeting on Friday].",
        "send it [by the second] book the venue too",
        "May will send it [by May].",
        "April may finish [by April second].",
        "Send June the figures [by, um, next Tuesday].",
        "[By Friday] 15 people need badges.",
        "Payment is due [on 25/03/2027].",
    ],
)
def test_span_covers_preposition_date_and_time(expected):
    assert mark_deadlines(re.sub(r"[\[\]]", "", expected)) == expected


@pytest.mark.parametrize(
    "phrase",
    [
        "ASAP",
        "soon",
        "next sprint",
        "by the next meeting",
        "before the board meeting",
        "in a few weeks",
        "within 30 days of receipt",
        "after Christmas",
        "by 01/02/2027",
        "when you get a chance",
    ],
)
def test_vague_phrase_is_kept_without_date(phrase):
    deadlines = find_deadlines(f"Send the report {phrase}.", reference_date=WEDNESDAY)

    assert [(deadline.expression, deadline.due_date) for deadline in deadlines] == [(phrase, None)]


@pytest.mark.parametrize(
    "text",
    [
        "We may first check the logs.",
        "This may take a while.",
        "The second may be better.",
        "Those two may fail.",
        "The second may work.",
        "One may wonder.",
        "The first of May's drafts.",
        "Ask May to march on.",
        "Send it to April.",
        "Send April two copies.",
        "Talk to April first.",
        "Get it reviewed by June.",
        "Run it by May.",
        "Loop in April.",
        "Finish before May leaves.",
        "Give me a second.",
        "I second that.",
        "It is on the second floor.",
        "It is on the 15th floor.",
        "Click on the first one.",
        "They sat in the sun.",
        "Cut it by 1/2.",
        "Upgrade to 1.13.10.",
        "Raise it by five.",
        "Cut the budget by 2000.",
        "At the end of the day it's their decision.",
        "Work on Christmas cards.",
        "It was flagged by the review team.",
        "May, one more thing.",
    ],
)
def test_word_that_resembles_date_is_ignored(text):
    assert find_due_dates(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "Book the room for the June 5th party.",
        "Book the caterer for the 8th of July preview.",
        "Book the room for Friday.",
        "Write up Friday's meeting.",
        "Move it to March.",
        "Put the August rota up.",
        "Send the Q3 numbers.",
        "Run the end of month report.",
        "Make slides for the demo on Friday.",
    ],
)
def test_date_of_object_is_ignored(text):
    assert find_due_dates(text) == []


@pytest.mark.parametrize(
    "phrase",
    [
        "since Friday",
        "last Tuesday",
        "on Tuesday last week",
        "two weeks ago",
        "earlier this week",
        "yesterday",
        "yesterday at 5 pm",
        "every Friday",
        "on Fridays",
        "every day by 5 pm",
        "every week on Monday",
        "not on Friday",
    ],
)
def test_past_habitual_or_negated_date_is_ignored(phrase):
    assert find_due_dates(f"The report ran {phrase}.") == []


@pytest.mark.parametrize(
    "text",
    [
        "Send it by Thursday. No, wait, you're at training Thursday, make it Friday.",
        "send it by monday actually no my lift guy's out monday say friday",
        "I will send it by Thursday no not Thursday I am in Chennai by Friday",
        "Send it Friday, not Thursday.",
        "Send it on Friday instead of Thursday.",
    ],
)
def test_only_corrected_date_is_found(text):
    assert find_due_dates(text) == [date(2027, 3, 5)]


@pytest.mark.parametrize("ending", ["via email", "online", "using the form"])
def test_day_first_date_is_found_before_any_word(ending):
    assert find_due_dates(f"Reply by 15 March {ending}.") == [date(2027, 3, 15)]


def test_for_introduces_deadline_after_delivery_verb():
    assert find_due_dates("Prepare the presentation for Friday.") == [date(2027, 3, 5)]
