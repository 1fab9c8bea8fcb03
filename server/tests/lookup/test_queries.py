from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import make_url, text

from hitzontzi.lexicon.queries import find_entries
from tests.lexicon_rows import insert_entry

LOOKUP_PATH = "/dictionary?dir=eu-es&q=etxean"


def terminate_other_connections(engine):
    statement = text(
        "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity "
        "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
    )
    with engine.connect() as connection:
        return connection.scalar(statement)


def test_find_entries_maps_each_known_term_to_its_best_entry(app, engine):
    insert_entry(engine, "etxe")
    insert_entry(engine, "joan", pos="ad.")

    with app.app_context():
        matches = find_entries("eu-es", ["Etxera", "noa", "xyz", ""])

    headwords = {term: match.headword for term, match in matches.items()}
    assert headwords == {"Etxera": "etxe", "noa": "joan"}


def test_find_entries_prefers_a_frequent_lemma_to_a_rare_homograph(app, engine):
    insert_entry(engine, "zen", frequency=2)
    insert_entry(engine, "izan", pos="ad.", frequency=50000)

    with app.app_context():
        assert find_entries("eu-es", ["zen"])["zen"].headword == "izan"


def test_no_lookup_fails_when_connections_are_dropped_under_load(app, engine):
    insert_entry(engine, "etxe")
    status_codes, terminated_count = set(), 0

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: app.test_client().get(LOOKUP_PATH), range(400))
        for index, response in enumerate(responses):
            status_codes.add(response.status_code)
            if index in (50, 200):
                terminated_count += terminate_other_connections(engine)

    assert terminated_count > 0
    assert status_codes == {200}


def test_an_unreachable_database_returns_503(create_test_app, database_url):
    url = make_url(database_url)
    missing_url = url.set(database=f"{url.database}_x").render_as_string(hide_password=False)
    client = create_test_app({"database_url": missing_url}).test_client()

    assert client.get(LOOKUP_PATH).status_code == 503
