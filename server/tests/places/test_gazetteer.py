"""The bundled data, which these tests load once, into a database of their own."""

import pytest
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.server.database import create_database, drop_database
from hedgerow.core.database import create_database_engine
from hedgerow.places.models import PlaceRecord
from hedgerow.places.service import build_match_statements, search_places


@pytest.fixture(scope="module")
def session(database_url):
    url = f"{database_url}_places"
    drop_database(url)
    create_database(url, place_limit=None)
    engine = create_database_engine(url)
    with Session(engine) as session:
        yield session
    engine.dispose()
    drop_database(url)


def test_migrating_loads_the_gazetteer(session):
    assert session.scalar(select(func.count(PlaceRecord.id))) >= 150_000


@pytest.mark.parametrize(
    ("query", "name", "region"),
    [
        ("Munich", "Munich", "Bavaria, Germany"),
        ("München", "Munich", "Bavaria, Germany"),
        ("東京", "Tokyo", "Tokyo, Japan"),
        ("lodz", "Łódź", "Łódź Voivodeship, Poland"),
        ("chateau-thierry", "Château-Thierry", "Hauts-de-France, France"),
        ("lavendon", "Lavendon", "England, United Kingdom"),
        ("lond", "London", "England, United Kingdom"),
    ],
)
def test_a_known_place_is_the_first_result(session, query, name, region):
    place = search_places(session, query)[0]

    assert (place.name, place.region) == (name, region)


def test_every_match_statement_reads_a_range_of_the_primary_key(session):
    for statement in build_match_statements(b"sa"):
        compiled = statement.compile(session.bind, compile_kwargs={"render_postcompile": True})

        plan = session.connection().exec_driver_sql(f"EXPLAIN {compiled}", compiled.params).one()

        assert (plan.type, plan.key) == ("range", "PRIMARY")
