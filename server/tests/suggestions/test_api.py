from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest
from sqlalchemy import select

from hitzontzi.suggestions.models import Suggestion
from tests.suggestions.clients import BODY, DEVICE_INFO, create_suggestion, post_suggestion


def load_column(engine, column):
    with engine.connect() as connection:
        return connection.scalars(select(column)).all()


def test_three_field_body_is_committed_before_the_204(client, engine):
    response = post_suggestion(client)

    assert (response.status_code, response.data) == (204, b"")
    assert load_column(engine, Suggestion.body) == [BODY]


def test_requests_without_an_id_are_stored_separately(client, engine):
    post_suggestion(client)
    post_suggestion(client)

    assert load_column(engine, Suggestion.body) == [BODY, BODY]


def test_repeated_id_keeps_the_first_body(client, engine):
    suggestion_id = create_suggestion(client)

    response = post_suggestion(client, id=suggestion_id, body="A different body.")

    assert response.status_code == 204
    assert load_column(engine, Suggestion.body) == [BODY]


def test_concurrent_repeats_store_one_row(app, engine):
    suggestion_id = str(uuid4())
    barrier = Barrier(8)

    def send_request(_index):
        barrier.wait()
        return post_suggestion(app.test_client(), id=suggestion_id).status_code

    with ThreadPoolExecutor(8) as executor:
        status_codes = set(executor.map(send_request, range(8)))

    assert status_codes == {204}
    assert load_column(engine, Suggestion.body) == [BODY]


@pytest.mark.parametrize(("flag", "expected"), [(True, DEVICE_INFO), (False, None)])
def test_device_info_is_stored_only_with_the_flag(client, engine, flag, expected):
    create_suggestion(client, includeDeviceInfo=flag, deviceInfo=DEVICE_INFO)

    assert load_column(engine, Suggestion.device_info) == [expected]


@pytest.mark.parametrize("length", [10, 1000])
def test_body_length_is_counted_in_code_points_after_trimming(client, engine, length):
    create_suggestion(client, body=f" {'😀' * length}\n")

    assert load_column(engine, Suggestion.body) == ["😀" * length]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1"),
        ("category", "praise"),
        ("body", "a" * 9),
        ("body", "a" * 1001),
        ("body", " " * 20),
        ("body", "contains \0 inside"),
        ("body", "contains \ud800 inside"),
        ("body", None),
        ("includeDeviceInfo", "no"),
        ("deviceInfo", {}),
        ("deviceInfo", DEVICE_INFO | {"model": "\0"}),
        ("deviceInfo", DEVICE_INFO | {"model": "\ud800"}),
        ("deviceInfo", DEVICE_INFO | {"model": "a" * 101}),
    ],
    ids=lambda value: ascii(value)[:20],
)
def test_invalid_field_is_named_in_the_422(client, field, value):
    response = post_suggestion(client, **{field: value})

    assert response.status_code == 422
    assert response.json["message"].startswith(field)


@pytest.mark.parametrize("data", ["", "{", "[]", "null", '"text"'])
def test_body_that_is_no_json_object_is_refused(client, data):
    response = client.post("/suggestions", data=data, content_type="application/json")

    assert response.status_code in {400, 422}


def test_rate_limit_admits_120_requests_per_minute_from_one_address(client):
    status_codes = [post_suggestion(client).status_code for _ in range(121)]

    assert status_codes == [204] * 120 + [429]


def test_suggestion_is_accepted_while_redis_and_smtp_hang(
    create_test_app, engine, unresponsive_port
):
    app = create_test_app(
        {
            "redis_url": f"redis://127.0.0.1:{unresponsive_port}",
            "mail_server": "127.0.0.1",
            "mail_port": unresponsive_port,
        }
    )

    assert post_suggestion(app.test_client()).status_code == 204
    assert load_column(engine, Suggestion.is_mailed) == [False]
