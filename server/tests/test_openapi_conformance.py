import pytest
import schemathesis
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from dev.wikipedia import create_fake_transport
from dev.word_by_word_engine import WordByWordEngine
from hitzontzi import create_app
from hitzontzi.lexicon.importer import import_core_vocabulary

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def api_schema():
    with create_temporary_database() as database_url:
        settings = create_dev_settings(database_url)
        app = create_app(
            settings,
            translation_engine=WordByWordEngine(),
            wikipedia_transport=create_fake_transport(),
        )
        import_core_vocabulary(app.extensions["database_engine"], settings)
        yield schemathesis.openapi.from_wsgi("/openapi.json", app)


@given(data=strategies.data())
@hypothesis_settings(
    max_examples=200, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_generated_request_gets_a_documented_response_below_500(api_schema, data):
    case = data.draw(api_schema.as_strategy())

    assert case.call_and_validate(checks=CHECKS).status_code < 500


@pytest.mark.parametrize(
    ("method", "path", "request_parts"),
    [
        ("GET", "/dictionary", {"query": {"dir": "eu-es", "q": "etxeetatik"}}),
        ("GET", "/dictionary", {"query": {"dir": "eu-en", "q": "dagoela"}}),
        ("GET", "/synonyms", {"query": {"q": "polita"}}),
        ("GET", "/articles/{title}", {"path_parameters": {"title": "Donostia"}}),
        ("POST", "/spelling", {"body": {"language": "eu", "text": "Gaur etchera noa."}}),
        ("POST", "/translate", {"body": {"from": "eu", "to": "es", "text": "Gaur etxera noa."}}),
    ],
)
def test_successful_response_matches_its_schema(api_schema, method, path, request_parts):
    case = api_schema[path][method].Case(**request_parts)

    assert case.call_and_validate(checks=CHECKS).status_code == 200
