import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from analysis.document_briefs.tests.helpers import analyze_passages

PREAMBLE = 'This Agreement is between Oakridge LLC, a Delaware company ("Landlord"), and Maria Gonzalez ("Tenant").'
INVOICE = [
    "Acme Ltd",
    "# INVOICE",
    "Bill to: Helen Archer",
    "Boiler service: £95.00",
    "Valve: £45.00",
    "Total: £140.00",
]
FRAGMENTS = (
    "Tenant|shall|pay|the|rent|of|$900|by 15 March|is due|and|if|not|penalty|Total:|(|)|,|.|;|5%|Invoice|be paid"
)


@pytest.mark.parametrize(
    ("texts", "expected_title"),
    [
        (["# LEASE", "Landlord lets the apartment at 418 Willow Street."], "Lease: 418 Willow Street"),
        (["# SERVICES AGREEMENT", PREAMBLE], "Services Agreement: Oakridge and Maria Gonzalez"),
        (INVOICE, "Invoice from Acme"),
        (["# MEMO", "Subject: Changes to travel expenses"], "Changes to travel expenses"),
        (["Oak School", "Dear parents,", "Year 5 trip to York", "We leave at nine."], "Year 5 trip to York"),
        (["Lumen Inc.", "Dear Dan,", "We offer you the position of Data Engineer."], "Data Engineer: Lumen"),
    ],
)
def test_title_is_specific(texts, expected_title):
    assert analyze_passages(*texts).title == expected_title


def test_contract_gist_names_the_parties_and_leaves_out_boilerplate():
    brief = analyze_passages("# LEASE", PREAMBLE, "The rent is $900 a month.", "This Lease is governed by Oregon law.")

    assert [line.text for line in brief.summary] == [
        "This is a lease between Oakridge LLC and Maria Gonzalez.",
        "The rent is $900 a month.",
    ]


def test_invoice_gist_is_composed_from_its_fields():
    assert [(line.text, line.segment_indexes) for line in analyze_passages(*INVOICE).summary] == [
        ("This is an invoice for £140.00 from Acme Ltd to Helen Archer.", (5, 0, 2)),
        ("Items include: boiler service (£95.00) and valve (£45.00).", (3, 4)),
    ]


@settings(deadline=None, derandomize=True)
@given(st.lists(st.lists(st.sampled_from([*FRAGMENTS.split("|"), "|"]), min_size=1).map(" ".join), min_size=1))
def test_any_text_gives_a_gist_that_cites_passages(texts):
    summary = analyze_passages(*texts).summary

    assert 1 <= len(summary) <= 4
    assert all(line.segment_indexes and max(line.segment_indexes) < len(texts) for line in summary)
