import pytest

from analysis.document_briefs.tests.helpers import analyze_passages


def list_concerns(*texts):
    return [line.text for line in analyze_passages(*texts).concerns]


@pytest.mark.parametrize(
    "text",
    [
        "If rent is not paid, a late fee applies.",
        "Rent not paid on time will incur a penalty.",
        "A fee of $35 applies to each returned check.",
        "The policy renews automatically each year.",
        "Landlord is not liable for damage to Tenant's property.",
        "The bank may terminate this agreement without notice.",
        "Spending has reached $742,000 against a budget of $690,000.",
        "The owner may auction the contents.",
        "Claims after the deadline will not be honored.",
        "The project is three weeks behind schedule.",
        "Failure to insure the car may result in repossession.",
    ],
)
def test_concern_is_quoted(text):
    assert list_concerns(text) == [text]


@pytest.mark.parametrize(
    "text",
    [
        "There is no penalty for early repayment.",
        "Spending has reached $642,000 against a budget of $690,000.",
        "You may prepay at any time without penalty.",
        "The agreement does not renew automatically.",
        "The late fee is waived for the first month.",
        "There were no injuries, delays or overruns.",
        "You will not be liable for fraudulent charges.",
        "The risk of flooding is now low.",
        "The project is not over budget.",
        "We don't charge late fees.",
        "Prepayment penalty: none",
    ],
)
def test_negated_concern_is_left_out(text):
    assert list_concerns(text) == []


def test_statement_below_a_risk_heading_needs_no_cue():
    assert list_concerns("# Risks", "Two engineers leave in March.") == ["Two engineers leave in March."]


def test_listed_exclusion_says_that_it_is_excluded():
    assert list_concerns("# What is not covered", "• Flood damage") == ["Excluded: Flood damage."]


def test_list_item_is_completed_by_its_lead_in():
    [line] = analyze_passages("We will not pay for:", "(a) damage by pets; or").concerns

    assert (line.text, line.segment_indexes) == ("We will not pay for damage by pets.", (1, 0))
