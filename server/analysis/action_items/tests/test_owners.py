import pytest

from analysis.action_items import identify_speaker_names
from analysis.action_items.names import is_homophone
from analysis.action_items.tests.helpers import build_segments, extract_items


def extract_owner(*turns, known_names=()):
    [item] = extract_items(*turns, known_names=known_names)
    return item.owner


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("I", "Speaker 1"),
        ("Ana and Tom", "Ana and Tom"),
        ("Me and Tom", "Speaker 1 and Tom"),
        ("Legal", "Legal"),
        ("The design team", "Design team"),
        ("Everybody", "Everyone"),
        ("Dr. Menon", "Dr. Menon"),
    ],
)
def test_subject_becomes_owner(subject, expected):
    assert extract_owner(f"{subject} will check the terms.") == expected


@pytest.mark.parametrize("name", ["Will", "Mark", "May", "April", "Xiaoling", "Søren", "Nomvula", "Pranil"])
def test_addressed_name_becomes_owner(name):
    assert extract_owner(f"{name}, will you check the terms?", "Sure.") == name


def test_agent_of_passive_becomes_owner():
    assert extract_owner("The contract has to be reviewed by Legal by Friday.") == "Legal"


def test_pronoun_subject_resolves_to_named_person():
    assert extract_owner("I spoke to Tom and he's going to replace the filter on Friday.") == "Tom"


def test_misheard_name_gives_label_of_speaker_who_accepted():
    assert extract_owner("Alundered, can you send the report?", "Sure.") == "Speaker 2"


def test_misheard_name_without_acceptance_gives_no_owner():
    assert extract_owner("Pays all to issue the letters by Friday.", "Next item.") is None


def test_known_name_corrects_homophone():
    assert extract_owner("Anna to send the report.", known_names=["Ana"]) == "Ana"


def test_homophone_stays_when_both_names_are_known():
    assert extract_owner("Anna to send the report.", known_names=["Ana", "Anna"]) == "Anna"


@pytest.mark.parametrize(("first_name", "second_name"), [("Tim", "Tom"), ("Maria", "Mario"), ("Dan", "Dana")])
def test_names_with_other_vowels_are_no_homophones(first_name, second_name):
    assert not is_homophone(first_name, second_name)


def test_named_owner_keeps_speaker_label():
    [item] = extract_items("I'll send the report.", "Thanks, Ana.")

    assert (item.owner, item.owner_speaker) == ("Ana", "Speaker 1")


@pytest.mark.parametrize(
    ("turns", "expected"),
    [
        (["Hi, this is Marisol.", "I'm Bill."], {"Speaker 1": "Marisol", "Speaker 2": "Bill"}),
        (["Ana, how is it going?", "Fine."], {"Speaker 2": "Ana"}),
        (["There's a sign.", "Nobody reads the sign, Yuto.", (3, "True.")], {"Speaker 1": "Yuto"}),
        (["Is Ana coming?", "She's off today."], {}),
        (["I spoke with Ana.", "Good."], {}),
        (["When do they arrive?", "Maybe June.", "Fine."], {}),
    ],
    ids=["introduction", "prompt", "retort", "absent", "mentioned", "month"],
)
def test_speaker_is_named_only_by_introduction_or_address(turns, expected):
    assert identify_speaker_names(build_segments(*turns)) == expected
