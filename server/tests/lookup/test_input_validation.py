from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st


@pytest.mark.parametrize(
    ("query_string", "parameter"),
    [
        ("dir=eu-es&q=et%00xe", "q"),
        ("dir=eu-es&q=" + "a" * 201, "q"),
        ("dir=eu-es", "q"),
        ("dir=eu-eu&q=etxe", "dir"),
    ],
)
def test_an_invalid_parameter_is_named(client, query_string, parameter):
    response = client.get(f"/dictionary?{query_string}")

    assert response.status_code == 422
    assert response.json["message"].startswith(f"{parameter}: ")


LOOKUP_PATHS = [
    *(f"/dictionary?dir={direction}&q=" for direction in ("eu-es", "es-eu", "fr-eu", "en-eu")),
    "/suggest?tool=dictionary&q=",
    "/synonyms?q=",
]
ANY_TEXT = st.text(st.characters(exclude_categories=[])) | st.text("'-’ \\%_\"{},aelnr\u0301\u00ad")


@settings(derandomize=True, max_examples=50, deadline=None, suppress_health_check=list(HealthCheck))
@given(ANY_TEXT.map(lambda text: text.encode(errors="surrogatepass")) | st.binary())
@example(b"\xed\xa0\x80")
@example(b"ko" * 100)
def test_no_input_causes_a_server_error(client, term_bytes):
    for path in LOOKUP_PATHS:
        assert client.get(path + quote(term_bytes)).status_code in (200, 404, 422)
