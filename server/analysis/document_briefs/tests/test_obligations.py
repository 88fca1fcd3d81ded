from datetime import date

import pytest

from analysis.document_briefs.tests.helpers import analyze_passages

MARCH_15 = date(2027, 3, 15)


def list_tasks(*texts):
    return [(item.text, item.owner, item.due_date) for item in analyze_passages(*texts).action_items]


@pytest.mark.parametrize(
    ("text", "expected_text", "expected_owner"),
    [
        ("Tenant shall pay the deposit on or before March 15, 2027.", "Pay the deposit", "Tenant"),
        ("By 15 March, the Client shall supply the data.", "Supply the data", "Client"),
        ("Lessee shall, at its own cost, repair the roof by 15 March.", "Repair the roof", "Lessee"),
        ("The balance shall be paid by Buyer no later than 15 March.", "Pay the balance", "Buyer"),
        ("Norvik is responsible for providing the keys by 15 March.", "Provide the keys", "Norvik"),
        ("Tenant may renew the lease no later than 15 March.", "Decide whether to renew the lease", "Tenant"),
        ("Action: Priya to write to all members by 15 March.", "Write to all members", "Priya"),
        ("Retrain the operators (Owner: Luis Ortega, due 15 March).", "Retrain the operators", "Luis Ortega"),
        ("Order scanners | Owner: Tom Berg | Due: 15 March 2027", "Order scanners", "Tom Berg"),
        ("To accept, please sign this letter by March 15.", "Sign this letter", None),
        ("Please let us know by 15 March whether you accept.", "Let us know whether you accept", None),
        ("Consent forms must be returned to the office by 15 March.", "Return consent forms to the office", None),
        ("To accept, sign and return this letter by 15 March.", "Sign and return this letter", None),
        ("We will also need proof of address by 15 March.", "Submit proof of address", None),
        ("The work is funded by a levy of $320, payable by 15 March.", "Pay a levy of $320", None),
        ("Your hearing is on 15 March 2027 in Room C. A clerk will call you.", "Attend your hearing", None),
        ("If you wish to cancel, call us by 15 March.", "Call us if you wish to cancel", None),
        ("The first premium is due on 15 March 2027.", "Pay the first premium", None),
        ("We must receive your payment by 15 March.", "Make your payment", None),
        ("Book the webinar (Devon, March 15)", "Book the webinar", "Devon"),
        ("Half is due on signing, and Sponsor shall pay the rest by 15 March.", "Pay the rest", "Sponsor"),
        ("Transcripts must reach our office by 15 March.", "Submit transcripts", None),
        ("We ask that parents return the slip by 15 March.", "Return the slip", "Parents"),
        ("The Buyer has until March 15, 2027 to obtain financing.", "Obtain financing", "Buyer"),
        ("Applications close on 15 March 2027.", "Submit applications", None),
        ("Deadline for entries: 15 March 2027", "Submit entries", None),
        ("Unless payment is received by 15 March, we will sue.", "Make payment", None),
    ],
)
def test_obligation_becomes_a_task(text, expected_text, expected_owner):
    assert list_tasks(text) == [(expected_text, expected_owner, MARCH_15)]


@pytest.mark.parametrize(
    "text",
    [
        "Tenant shall keep the premises clean.",
        "Tenant shall promptly report any damage.",
        "Tenant shall not enter before 15 March 2027.",
        "Tenant paid the deposit on 15 February 2027.",
        "This Agreement shall terminate on 15 March 2027.",
        "You will receive a refund by 15 March.",
        "If you leave within 12 months, you must repay the bonus.",
        "Order scanners | Owner: Tom Berg | Due: 15 March 2027 | Status: Done",
    ],
)
def test_statement_is_no_task(text):
    assert list_tasks(text) == []


def test_period_counted_from_an_event_has_no_date():
    [item] = analyze_passages("Landlord shall return the deposit within 30 days of termination.").action_items

    assert (item.deadline_expression, item.due_date) == ("within 30 days of termination", None)


def test_period_in_a_contract_has_no_date():
    assert list_tasks("# Lease", "Landlord shall make repairs within 7 days.") == [("Make repairs", "Landlord", None)]


def test_period_in_a_letter_counts_from_the_day_it_was_added():
    assert list_tasks("Please return the form within 12 days.") == [("Return the form", None, MARCH_15)]


def test_period_can_count_from_the_date_of_the_document():
    texts = ["Date: 1 March 2027", "You must pay the fine within 14 days of the date of this notice."]

    assert list_tasks(*texts) == [("Pay the fine", None, MARCH_15)]


def test_coordinated_clauses_share_their_owner():
    assert list_tasks("Supplier shall deliver the plan by 15 March and install the pump by 2 April.") == [
        ("Deliver the plan", "Supplier", MARCH_15),
        ("Install the pump", "Supplier", date(2027, 4, 2)),
    ]


def test_list_item_has_the_owner_of_its_lead_in():
    assert list_tasks("Provider shall:", "(a) move the data by 15 March;") == [("Move the data", "Provider", MARCH_15)]


@pytest.mark.parametrize(
    ("issue_date", "expected_date"),
    [("25/02/2027", date(2027, 3, 4)), ("02/25/2027", date(2027, 4, 3)), ("01/02/2027", None)],
)
def test_another_date_shows_the_order_of_day_and_month(issue_date, expected_date):
    texts = ["Acme Ltd", "# Invoice", f"Date: {issue_date}", "Due date: 04/03/2027", "Total: £501.00"]

    assert list_tasks(*texts) == [("Pay £501.00 to Acme Ltd", None, expected_date)]


@pytest.mark.parametrize("terms", ["Terms: Net 14", "Payment is due within 14 days."])
def test_payment_terms_count_from_the_date_of_the_invoice(terms):
    [(_, _, due_date)] = list_tasks("# Invoice", "Date: 1 March 2027", "Total: £501.00", terms)

    assert due_date == MARCH_15


def test_settled_invoice_gives_no_task():
    assert list_tasks("# Invoice", "Due date: 15 March 2027", "Total: £501.00", "Balance due: £0.00") == []


def test_spans_point_into_the_passage():
    text = "4. Deposit. It is held in trust.¹ The Tenant shall pay the deposit by 15 March."

    [item] = analyze_passages("# Lease", text).action_items

    assert [(span.kind, span.segment_index, text[span.start : span.end]) for span in item.spans] == [
        ("owner", 1, "Tenant"),
        ("task", 1, "pay the deposit"),
        ("deadline", 1, "by 15 March"),
    ]


def test_second_object_shares_the_verb():
    tasks = list_tasks("Designer shall deliver sketches by 10 March 2027 and final artwork by 15 March 2027.")

    assert tasks[1] == ("Deliver final artwork", "Designer", MARCH_15)
