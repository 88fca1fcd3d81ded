import pytest

from analysis.summaries import find_superseded_lines


@pytest.mark.parametrize(
    ("earlier", "later"),
    [
        ("Move the launch to March.", "Move the launch to March."),
        ("The venue is booked.", "The venue is booked for ninety guests."),
        ("Move the launch to March.", "Keep the launch in February."),
        ("Move the launch to March.", "Cancel the launch."),
        ("Keep the budget at $18,000.", "Raise the budget to $20,000."),
        ("Do not offer refunds.", "Offer refunds."),
        ("The venue is not booked.", "The venue is booked."),
        ("Hold the offsite in Lisbon.", "Move the offsite to Porto."),
        ("Go with peonies.", "Use dahlias instead of peonies."),
        ("Go with the blue logo.", "Go with the green logo."),
        ("Revisit annual pricing.", "Keep annual pricing at ninety dollars."),
    ],
)
def test_repeated_or_reversed_line_is_superseded(earlier, later):
    assert find_superseded_lines([earlier], [later]) == {0}


@pytest.mark.parametrize(
    ("earlier", "later"),
    [
        ("Move the launch to March.", "Move the audit to March."),
        ("Move the launch to March.", "Move the launch party to April."),
        ("Move the launch to March.", "Announce the launch in January."),
        ("Door six is broken.", "Door two is broken."),
        ("The venue holds ninety guests.", "The venue costs two thousand dollars."),
        ("Offer the premium discount to Acme.", "Offer the premium discount to Globex."),
        ("Keep the budget at $18,000.", "The budget does not cover travel."),
    ],
)
def test_line_about_another_matter_stays(earlier, later):
    assert find_superseded_lines([earlier], [later]) == set()


def test_result_holds_indexes_into_the_earlier_lines():
    earlier = ["Lease the van.", "", "Move the launch to March."]

    assert find_superseded_lines(earlier, ["Move the launch to May."]) == {2}
