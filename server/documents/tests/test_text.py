import pytest

from documents import build_passages, read_photo_texts
from documents.legibility import is_legible


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252", "mac_roman"])
@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\r"])
def test_windows_and_mac_files_give_the_same_text(read_texts, encoding, line_break):
    paragraphs = ["José’s rent is £900 a month.", "The “deposit” is held in trust."]

    assert read_texts((2 * line_break).join(paragraphs).encode(encoding), "txt") == paragraphs


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ("La señora Núñez pagará 900 € el día 5 según lo acordado.", "cp1252"),
        ("Nájemce zaplatí nájemné do pátého dne každého měsíce, včetně záloh.", "cp1250"),
        ("Арендатор обязуется вносить плату до пятого числа каждого месяца.", "cp1251"),
        ("賃借人は、毎月末日までに翌月分の賃料を支払うものとする。", "cp932"),
    ],
)
def test_regional_code_page_is_decoded(read_texts, text, encoding):
    assert read_texts(text.encode(encoding), "txt") == [text]


def test_wrapped_lines_become_one_passage(read_texts):
    text = "The Tenant must return the signed lease to\nOakridge Properties by 31 March with-\nout changes."

    assert read_texts(text.encode(), "txt") == [
        "The Tenant must return the signed lease to Oakridge Properties by 31 March without changes."
    ]


@pytest.mark.parametrize(
    "lines",
    [
        ["Northgate Plumbing and Heating Limited", "22 Forge Lane, Sheffield S3 8GG"],
        ["Monthly rent for the apartment: $4,200", "Security deposit: $8,400"],
        ["- damage to gates, fences and hedges", "- theft from an empty home."],
    ],
    ids=["address", "fields", "list"],
)
def test_separate_lines_stay_separate(read_texts, lines):
    assert read_texts("\n".join(lines).encode(), "txt") == lines


@pytest.mark.parametrize("gap", ["\t", "    ", " | "])
def test_typed_table_keeps_its_column_labels(read_texts, gap):
    text = "Item,Hours,Amount\nDesign,12,$960".replace(",", gap)

    assert read_texts(text.encode(), "txt")[1] == "Design | Hours: 12 | Amount: $960"


def test_wrapped_day_of_a_date_starts_no_numbered_clause(read_texts):
    lines = ["The Tenant must return the signed lease by March", "12. Keys follow."]

    assert read_texts("\n".join(lines).encode(), "txt") == [" ".join(lines)]


def test_long_paragraph_is_split_between_sentences(read_texts):
    paragraph = " ".join(["Mr. Osei of Acme Inc. (the seller) pays $1.50 a day."] * 40)

    texts = read_texts(paragraph.encode(), "txt")

    assert " ".join(texts) == paragraph
    assert [text[-6:] for text in texts] == ["a day."] * 3


def test_control_characters_are_removed():
    [passage] = build_passages(read_photo_texts(["The monthly\x00 rent is\u200b $900."]))

    assert passage.text == "The monthly rent is $900."


@pytest.mark.parametrize(
    "text", ["TOTAL 20.57\nTAX 0.82", "Pay the rent by the end of May.", "承租人应于每月五日前支付租金。"]
)
def test_recognized_text_is_legible(text):
    assert is_legible(text)


@pytest.mark.parametrize("text", ["", "EXIT", "~ | ; a i ' = ee Sa wl\neeee ae oe Ty rien ~~ —_ fi 4 ai"])
def test_recognition_noise_is_illegible(text):
    assert not is_legible(text)
