import pytest

from tests.suggestions.clients import (
    BODY,
    DEVICE_INFO,
    create_suggestion,
    get_listed_bodies,
    get_page,
    post_suggestion,
    press_button,
)


def test_empty_inbox_says_so(maintainer_client):
    assert "No open suggestions" in get_page(maintainer_client).text_content()


def test_markup_in_a_message_is_shown_as_text(client, maintainer_client):
    markup = '<img src=x onerror="alert(1)"> {{ 7 * 7 }} &amp;'
    device_info = DEVICE_INFO | {"model": markup}
    create_suggestion(client, body=markup, includeDeviceInfo=True, deviceInfo=device_info)

    elements = get_page(maintainer_client).cssselect(".body, dd")

    assert [element.text for element in elements] == [markup, *device_info.values()]


def test_category_filter(client, maintainer_client):
    create_suggestion(client, category="bug", body="A bug report.")
    create_suggestion(client, category="idea")

    assert get_listed_bodies(maintainer_client, "/inbox/?category=bug") == ["A bug report."]


def test_pages_list_each_suggestion_once_newest_first(client, maintainer_client):
    create_suggestion(client, category="idea")
    bodies = [f"Bug report {index}" for index in range(30)]
    for body in bodies:
        create_suggestion(client, category="bug", body=body)

    first_path = "/inbox/?category=bug"
    [second_path] = get_page(maintainer_client, first_path).xpath("//a[@rel='next']/@href")

    assert get_listed_bodies(maintainer_client, first_path) == bodies[:4:-1]
    assert get_listed_bodies(maintainer_client, second_path) == bodies[4::-1]


def test_page_number_beyond_the_end_shows_the_last_page(client, maintainer_client):
    create_suggestion(client)

    assert get_listed_bodies(maintainer_client, f"/inbox/?page={10**30}") == [BODY]


@pytest.mark.parametrize("parameter", ["state", "category", "page"])
def test_invalid_parameter_is_named_in_an_html_page(maintainer_client, parameter):
    response = maintainer_client.get(f"/inbox/?{parameter}=invalid")

    assert (response.status_code, response.mimetype) == (400, "text/html")
    assert f"{parameter}: " in response.text


def test_mark_resolved_moves_the_suggestion_to_the_resolved_list(client, maintainer_client):
    create_suggestion(client)

    press_button(maintainer_client, "Mark resolved")

    assert get_listed_bodies(maintainer_client) == []
    assert get_listed_bodies(maintainer_client, "/inbox/?state=resolved") == [BODY]


def test_reopen_moves_the_suggestion_back(client, maintainer_client):
    create_suggestion(client)
    press_button(maintainer_client, "Mark resolved")

    press_button(maintainer_client, "Reopen", "/inbox/?state=resolved")

    assert get_listed_bodies(maintainer_client) == [BODY]


def test_action_redirects_to_the_same_filter(client, maintainer_client):
    create_suggestion(client)

    response = press_button(maintainer_client, "Delete", "/inbox/?category=content")

    assert response.location == "/inbox/?category=content"


def test_late_retry_does_not_restore_a_deleted_suggestion(client, maintainer_client):
    suggestion_id = create_suggestion(client)
    press_button(maintainer_client, "Delete")

    assert post_suggestion(client, id=suggestion_id).status_code == 204
    assert get_listed_bodies(maintainer_client) == []


def test_page_links_only_to_its_own_host(maintainer_client):
    urls = get_page(maintainer_client).xpath("//@href | //@src")

    assert all(url.startswith("/inbox/") for url in urls)
    assert {maintainer_client.get(url, buffered=True).status_code for url in urls} == {200}


@pytest.mark.parametrize("path", ["/inbox/", "/inbox/sign-in", "/inbox/screenshots/missing.png"])
def test_response_has_a_content_security_policy(maintainer_client, path):
    policy = maintainer_client.get(path).content_security_policy

    assert (policy.default_src, policy.script_src) == ("'none'", "'self'")


def test_openapi_document_omits_the_inbox(app):
    assert [path for path in app.spec["paths"] if path.startswith("/inbox")] == []
