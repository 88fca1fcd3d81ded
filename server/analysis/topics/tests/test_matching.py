import pytest

from analysis.topics import propose_topic_key
from analysis.types import Segment

SAMPLE = (
    "Okay, let's get started. We decided to move the launch to March. Anna, to send the report by Friday. "
    "Marcus, can you book the venue by the fifteenth? "
)
REDESIGN = "The homepage takes six seconds to load. The redesign drops the video. We need wireframes for the blog."
REDESIGN_FOLLOW_UP = "The wireframes are done and the homepage loads faster. The agency starts the redesign in March."
HIRING = "Ticket volume is up, so we will hire two support agents. The job description needs a salary range."


def find_match(text, **candidate_texts):
    candidates = {key: [Segment(candidate_text)] for key, candidate_text in candidate_texts.items()}
    key = propose_topic_key([Segment(text)], candidates=candidates)
    return key if key in candidates else None


def test_follow_up_takes_the_key_of_its_topic():
    assert find_match(REDESIGN_FOLLOW_UP, hiring=HIRING, redesign=REDESIGN, launch=SAMPLE) == "redesign"


def test_other_topic_matches_nothing():
    assert find_match(HIRING, redesign=REDESIGN, launch=SAMPLE) is None


def test_new_keys_are_unique():
    keys = {propose_topic_key([Segment(SAMPLE)], candidates={}) for _ in range(2)}

    assert len(keys) == 2


@pytest.mark.parametrize(
    "text",
    [SAMPLE, SAMPLE * 6, SAMPLE[:70], SAMPLE[70:] + SAMPLE[:55], SAMPLE.replace("launch", "lump") + SAMPLE],
    ids=["same", "looped", "cut_short", "started_late", "misheard"],
)
def test_same_short_recording_matches_in_either_order(text):
    assert (find_match(text, launch=SAMPLE), find_match(SAMPLE, launch=text)) == ("launch", "launch")


@pytest.mark.parametrize(("launch", "venue"), [("lunch", "menu"), ("lodge", "value"), ("ranch", "van you")])
def test_same_short_recording_matches_with_two_misheard_words(launch, venue):
    assert find_match(SAMPLE.replace("launch", launch).replace("venue", venue), launch=SAMPLE) == "launch"


def test_same_memo_about_another_client_does_not_match():
    memo = "Call Acme about the renewal and send the quote by Friday."

    assert find_match(memo.replace("Acme", "Apex"), acme=memo) is None


def test_same_sentence_frames_about_another_topic_do_not_match():
    text = SAMPLE.replace("launch", "audit").replace("venue", "trainer")

    assert find_match(text, launch=SAMPLE) is None


def test_names_of_the_same_people_are_no_evidence():
    greeting = "Thanks, Bisola. Tendekai, can you start? Over to you, Wiremu. "

    assert find_match(greeting + HIRING, redesign=greeting + REDESIGN) is None


def test_same_kind_of_meeting_about_another_client_does_not_match():
    acme = "This is about the Acme renewal. The contract ends in June and Acme wants a discount on its seats."
    globex = "This is about the Globex renewal. Usage fell, so we offer Globex free training with the contract."

    assert find_match(globex, acme=acme) is None


def test_client_name_matches_in_another_spelling():
    first = "So, the Halvorsen renewal. Half of their seats are idle and they want a discount."

    assert find_match("Halverson accepted the discount and signed.", renewal=first) == "renewal"


def test_opening_small_talk_does_not_prevent_a_match():
    assert find_match(f"How was Lisbon? Lovely. {REDESIGN_FOLLOW_UP}", redesign=REDESIGN) == "redesign"


def test_participant_who_opens_the_follow_up_is_not_another_subject():
    text = f"Tendekai has finished the wireframes. {REDESIGN_FOLLOW_UP}"

    assert find_match(text, redesign=f"Figma is slow today. Thanks, Tendekai. {REDESIGN}") == "redesign"


def test_another_announced_subject_outweighs_shared_terms():
    steps = "We had five bids. The incumbent is the cheapest."
    cleaning = f"This is the cleaning contract. {steps} The labs need daily mopping and the cleaners want uniforms."
    printers = f"Let's talk about printers. {steps} The printers jam, and toner is dear. Who supplies toner?"

    assert find_match(printers, cleaning=cleaning) is None


def test_one_common_word_is_not_enough():
    assert find_match("The budget is too high.", marketing="The budget is fine.") is None


def test_one_common_word_is_enough_after_a_follow_up_cue():
    assert find_match("A quick follow-up on the launch. Marcus will print flyers.", launch=SAMPLE) == "launch"


def test_two_equally_good_candidates_match_neither():
    assert find_match(REDESIGN_FOLLOW_UP, first=REDESIGN, second=REDESIGN) is None


def test_short_memo_matches_a_long_meeting():
    long_meeting = f"{REDESIGN} {HIRING} {SAMPLE}" * 100

    assert find_match("The homepage wireframes arrived.", planning=long_meeting) == "planning"


@pytest.mark.parametrize("text", ["", "Okay, thanks, see you on Friday."])
def test_meeting_without_topic_words_does_not_match_itself(text):
    assert find_match(text, earlier=text) is None
