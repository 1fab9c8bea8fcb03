import pytest

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from hitzontzi import create_app
from hitzontzi.database import Base, create_database_engine


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def engine(database_url):
    """An engine on the test database, whose tables are emptied after the test."""
    engine = create_database_engine(database_url)
    yield engine
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def settings(database_url, engine):
    return create_dev_settings(database_url)


@pytest.fixture
def create_test_app(settings):
    """A factory that takes overrides of the settings, and the keyword arguments of create_app."""
    apps = []

    def create_and_track_app(setting_overrides=None, **dependencies):
        apps.append(create_app(settings.model_copy(update=setting_overrides), **dependencies))
        return apps[-1]

    yield create_and_track_app
    for app in apps:
        app.extensions["database_engine"].dispose()


@pytest.fixture
def app(create_test_app):
    return create_test_app()


@pytest.fixture
def client(app):
    return app.test_client()
