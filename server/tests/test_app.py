import io

import pytest
from alembic import command
from sqlalchemy import text

from dev.databases import create_alembic_config, create_temporary_database
from hitzontzi import create_app
from hitzontzi.database import get_engine


@pytest.fixture
def app_without_database(create_test_app, tmp_path):
    return create_test_app({"database_url": f"postgresql:///missing?host={tmp_path}"})


def test_health_needs_no_database(app_without_database):
    assert app_without_database.test_client().get("/health").json == {"status": "ok"}


def test_responses_disable_http_caching(client):
    assert client.get("/health").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("variable", ["DATABASE_URL", "SECRET_KEY", "OPERATOR_CONTACT"])
def test_start_up_names_a_missing_variable(monkeypatch, variable):
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(SystemExit, match=f"{variable}: Field required"):
        create_app()


def test_unknown_route_returns_the_json_error_body(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_validation_error_names_the_parameter(client):
    response = client.get("/dictionary?dir=eu-de&q=etxe")

    assert response.status_code == 422
    assert response.json["message"].startswith("dir: ")


def test_oversized_request_names_the_limit(client):
    response = client.post("/translate", json={"from": "eu", "to": "es", "text": "a" * 70_000})

    assert response.status_code == 413
    assert "65536 bytes" in response.json["message"]


def test_unreachable_database_returns_503(app_without_database):
    @app_without_database.get("/query")
    def run_query():
        return str(get_engine().connect().scalar(text("SELECT 1")))

    response = app_without_database.test_client().get("/query")

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")


def test_unexpected_error_is_logged_without_the_search_term(app, caplog):
    @app.get("/failure/<term>")
    def raise_error(term):
        raise KeyError(term)

    app.test_client().get("/failure/sekretua")

    assert "KeyError in raise_error" in caplog.text
    assert "sekretua" not in caplog.text


def test_migrations_match_the_models_after_a_downgrade_and_an_upgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        config.stdout = io.StringIO()
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"
