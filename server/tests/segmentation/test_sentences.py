import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hitzontzi.segmentation.sentences import split_sentences

FRAGMENTS = [*'aAÑ1 .?!¿«»"()…😀\t\u0301\u00a0\u2003\u2028', "Sr. ", "J. ", "XX. ", "etxe", ". "]


@settings(derandomize=True, max_examples=300, deadline=None)
@given(st.lists(st.sampled_from(FRAGMENTS)).map("".join), st.sampled_from(["eu", "es"]))
def test_sentences_concatenate_to_the_input(line, language):
    assert "".join(split_sentences(line, language)) == line


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("eu", ["Kaixo, zer moduz? ", "Ondo.  ", "Eta zu?"]),
        ("eu", ["kaixo. ", "ondo nago. ", "eta zu"]),
        ("eu", ["XX. mendean jaio zen. ", "2. mailan dago."]),
        ("eu", ["Orduan II. Mundu Gerra hasi zen."]),
        ("eu", ["Emaitza 25. ", "Ondo dago."]),
        ("eu", ["Hiriak, adib. Bilbo, handiak dira."]),
        ("eu", ["Ez dut ezer jan. ", "Gose naiz."]),
        ("eu", ["Jon\u2003J. Agirre etorri da."]),
        ("es", ["El Sr. García vive en EE. UU. desde 1990. ", "¿Y tú?"]),
        ("es", ["Vino el sr. García."]),
        ("es", ["Muy bien. ", "Voy al mar. ", "No. ", "¡Qué sol!"]),
        ("es", ["«Ven aquí. ", "Tengo prisa.» ", "Y se fue."]),
        ("es", ["¿Vienes?, preguntó."]),
        ("es", ["Pesa 3.5 kilos."]),
    ],
)
def test_sentence_boundaries(language, expected):
    assert split_sentences("".join(expected), language) == expected
