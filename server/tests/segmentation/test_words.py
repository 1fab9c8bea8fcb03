import pytest

from hitzontzi.segmentation.words import find_words


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("¿Qué tal, «Ane»?", ["Qué", "tal", "Ane"]),
        ("etxez-etxe -bai- 'ez'", ["etxez-etxe", "bai", "ez"]),
        ("nin\u0303o", ["niño"]),
        ("etxe\u00adra \ufb01n", ["etxera", "fin"]),
        ("bai❤\ufe0fez", ["bai", "ez"]),
        ("noa.Bihar", ["noa", "Bihar"]),
        ("bai/ez", ["bai", "ez"]),
    ],
)
def test_words_are_normalized_and_exclude_punctuation(text, expected):
    assert [word.text for word in find_words(text)] == expected


@pytest.mark.parametrize(
    "token",
    [
        "2024ko",
        "10:30ean",
        "%5eko",
        "1.go",
        "covid-19aren",
        "m²ko",
        "https://example.org/etchea?q=kaicho",
        "www.example.org",
        "example.eus/etchea",
        "ane.etcheberria+eskola@example.org",
        "@etchea",
        "#etchea",
    ],
)
def test_addresses_and_tokens_with_digits_are_skipped(token):
    assert [word.text for word in find_words(f"hau {token} da")] == ["hau", "da"]
