import pytest
from flask import url_for

from hitzontzi.inbox.maintainers import find_by_email
from tests.suggestions.clients import (
    BODY,
    EMAIL,
    PASSWORD,
    create_image,
    create_suggestion,
    get_listed_bodies,
    press_button,
    put_screenshot,
    sign_in,
    submit_form,
)

PUBLIC_RULES = {"/inbox/sign-in", "/inbox/static/<path:filename>"}

pytestmark = pytest.mark.usefixtures("maintainer")


def list_protected_paths(app, method):
    """Return a path to existing data for every inbox route that is not in PUBLIC_RULES."""
    suggestion_id = create_suggestion(app.test_client())
    put_screenshot(app.test_client(), suggestion_id, create_image())
    with app.test_request_context():
        return [
            url_for(rule.endpoint, id=suggestion_id, filename=f"{suggestion_id}.png")
            for rule in app.url_map.iter_rules()
            if rule.rule.startswith(("/inbox", "/_uploads"))
            and rule.rule not in PUBLIC_RULES
            and method in rule.methods
        ]


def is_signed_in(client):
    return client.get("/inbox/").status_code == 200


def create_client(app, address):
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = address
    return client


def run_command(app, *arguments, password=PASSWORD):
    return app.test_cli_runner().invoke(args=["inbox", *arguments], input=f"{password}\n" * 2)


def test_every_page_and_screenshot_refuses_an_anonymous_client(app, client):
    locations = {client.get(path).location for path in list_protected_paths(app, "GET")}

    assert locations == {"/inbox/sign-in"}


def test_every_action_refuses_an_anonymous_client(app, client, maintainer_client):
    locations = {submit_form(client, path).location for path in list_protected_paths(app, "POST")}

    assert locations == {"/inbox/sign-in"}
    assert get_listed_bodies(maintainer_client) == [BODY]


def test_every_form_requires_a_csrf_token(app, maintainer_client):
    paths = ["/inbox/sign-in", *list_protected_paths(app, "POST")]

    assert {maintainer_client.post(path).status_code for path in paths} == {400}


def test_sign_in_ignores_case_and_whitespace_in_the_email(client):
    sign_in(client, email=f" {EMAIL.upper()} ")

    assert is_signed_in(client)


@pytest.mark.parametrize(
    ("email", "password"),
    [(EMAIL, "incorrect"), (EMAIL, ""), ("unknown@example.org", PASSWORD), ("a\0@b.org", PASSWORD)],
)
def test_incorrect_credentials_get_the_same_message(client, email, password):
    response = sign_in(client, email, password)

    assert "The email or password is incorrect." in response.text
    assert not is_signed_in(client)


def test_session_cookie_is_restricted(maintainer_client):
    cookie = maintainer_client.get_cookie("session")

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_api_responses_set_no_cookie(client):
    create_suggestion(client)

    assert client.get_cookie("session") is None


def test_ten_failures_throttle_only_that_client(app, client):
    for _ in range(10):
        sign_in(client, password="")

    assert sign_in(client).status_code == 429
    assert sign_in(create_client(app, "192.0.2.1")).status_code == 303


def test_thirty_failures_from_different_clients_throttle_the_account(app, client):
    for index in range(30):
        sign_in(create_client(app, f"192.0.2.{index}"), password="")

    assert sign_in(client).status_code == 429


def test_sign_out_invalidates_a_copy_of_the_cookie(client, maintainer_client):
    client.set_cookie("session", maintainer_client.get_cookie("session").value)
    assert is_signed_in(client)

    press_button(maintainer_client, "Sign out")

    assert not is_signed_in(client)


def test_password_is_stored_as_a_hash(app):
    with app.app_context():
        assert find_by_email(EMAIL).password_hash.startswith("scrypt:")


def test_create_maintainer_makes_an_account(app, client):
    run_command(app, "create-maintainer", "Second@example.org")

    sign_in(client, email="second@example.org")

    assert is_signed_in(client)


@pytest.mark.parametrize(
    ("command", "email", "password", "expected_message"),
    [
        ("create-maintainer", EMAIL, PASSWORD, "already has an account"),
        ("create-maintainer", "second", PASSWORD, "Invalid value for EMAIL"),
        ("create-maintainer", "second@example.org", "short", "at least 12 characters"),
        ("set-password", "second@example.org", PASSWORD, "has no account"),
    ],
)
def test_command_names_invalid_input(app, command, email, password, expected_message):
    result = run_command(app, command, email, password=password)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_set_password_replaces_the_password(app, client):
    run_command(app, "set-password", EMAIL, password="another long password")

    assert sign_in(client).status_code == 401
    assert sign_in(client, password="another long password").status_code == 303


@pytest.mark.parametrize("command", ["set-password", "delete-maintainer"])
def test_command_ends_existing_sessions(app, maintainer_client, command):
    run_command(app, command, EMAIL)

    assert not is_signed_in(maintainer_client)
