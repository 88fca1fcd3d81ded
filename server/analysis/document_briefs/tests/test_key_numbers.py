import pytest

from analysis.document_briefs.tests.helpers import analyze_passages


def list_key_numbers(*texts):
    return [f"{line.label}: {line.text}" for line in analyze_passages(*texts).key_numbers]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("The monthly rent is $4,200.", "Monthly rent: $4,200"),
        ("Tenant shall pay rent of $4,200 per month.", "Monthly rent: $4,200"),
        ("Lessee pays as base rent the sum of Nine Hundred and 00/100 Dollars ($900.00).", "Base rent: $900.00"),
        ('Tenant shall pay $8,400 (the "Security Deposit").', "Security deposit: $8,400"),
        ("You will receive a $20,000 signing bonus.", "Signing bonus: $20,000"),
        ("A fee of $35 applies to each returned check.", "Fee for returned check: $35"),
        ("Either party may give sixty (60) days' written notice.", "Notice period: 60 days"),
        ("Late amounts bear interest at the rate of 1.5% per month.", "Interest rate: 1.5% per month"),
        ("There is an annual bonus of up to 15%.", "Annual bonus: up to 15%"),
        ("IN NO EVENT SHALL OUR LIABILITY EXCEED $50,000.", "Liability limit: $50,000"),
        ("Operating profit fell to £3.1 million from £3.9 million.", "Operating profit: £3.1 million"),
        ("We will raise the plot fee from £40 to £48.", "Plot fee: £48"),
        ("The charge is reduced to £35 if paid early.", "Reduced charge: £35"),
        ("We voted to raise plot rent to £55.", "Plot rent: £55"),
        ("You accrue 20 days of paid time off.", "Paid time off: 20 days"),
        ("The deposit is 1.200,50 €.", "Deposit: 1.200,50 €"),
        ("TOTAL DUE $158.42", "Total due: $158.42"),
        ("Hosting | Qty: 12 | Unit price: £35.00 | Amount: £420.00", "Hosting: £420.00"),
    ],
)
def test_value_gets_its_label(text, expected):
    assert list_key_numbers(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "See page 14 and Section 9.2 for details.",
        "Section 12 applies to all tenants.",
        "Call 503-555-0188 for repairs.",
        "Invoice number: 482",
        "Account: 8820 4471 09",
        "Room: 204",
        "Version: 2.10",
        "The office is at 418 Willow Street, Portland, OR 97205.",
        "Date of birth: 4 May 1961",
    ],
)
def test_identifier_is_no_key_number(text):
    assert list_key_numbers(text) == []


def test_table_of_contents_gives_no_key_number():
    assert list_key_numbers("Contents", "Fees: 2", "Payments: 4", "Penalties: 9") == []


def test_total_is_kept_among_many_items():
    items = [f"Part {letter} | Qty: 1 | Amount: $10.00" for letter in "BCDEFGHJKLMN"]

    assert list_key_numbers(*items, "Total: $120.00")[-1] == "Total: $120.00"


def test_repeated_value_is_listed_once():
    assert list_key_numbers("Monthly rent: $900", "The rent is $900.") == ["Monthly rent: $900"]
