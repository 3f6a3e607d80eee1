import pytest

from hedgerow.places.gazetteer import GazetteerEntry, replace_places
from hedgerow.places.service import RESULT_LIMIT


def build_entry(name, population=1000, alternate_names=()):
    return GazetteerEntry(name, list(alternate_names), "Region, Country", 52.5, -0.25, population)


@pytest.fixture
def load_places(resources):
    def load_entries(*entries):
        with resources.engine.begin() as connection:
            replace_places(connection, entries)

    return load_entries


def search_names(user, query):
    return [place["name"] for place in user.get("/places/search", params={"q": query}).json()]


def test_a_result_has_its_position_and_region(user, load_places):
    load_places(build_entry("Olney"))

    assert user.get("/places/search", params={"q": "Olney"}).json() == [
        {"name": "Olney", "lat": 52.5, "lng": -0.25, "region": "Region, Country"}
    ]


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("chateau", "Château-Thierry"),
        ("  CHÂTEAU   thi ", "Château-Thierry"),
        ("lodz", "Łódź"),
        ("tromso", "Tromsø"),
        ("giessen", "Gießen"),
        ("king’s l", "King's Lynn"),
        ("ｏｌｎｅｙ", "Olney"),
    ],
)
def test_case_accents_and_spacing_are_ignored(user, load_places, query, name):
    load_places(build_entry(name), build_entry("Bedford"))

    assert search_names(user, query) == [name]


@pytest.mark.parametrize("query", ["%", "_lney", "O%y", "' OR ''='", "\\", "lney", "", " ", "-"])
def test_only_a_literal_prefix_matches(user, load_places, query):
    load_places(build_entry("Olney"))

    assert search_names(user, query) == []


def test_japanese_voicing_marks_distinguish_names(user, load_places):
    load_places(build_entry("はんだ"), build_entry("ばんどう"))

    assert search_names(user, "は") == ["はんだ"]


def test_exact_matches_come_first_and_then_larger_places(user, load_places):
    load_places(
        build_entry("Bathgate", 20_000),
        build_entry("Bathampton", 1_600),
        build_entry("Bath", 500),
        build_entry("Bathinda", 900_000),
    )

    assert search_names(user, "bath") == ["Bath", "Bathinda", "Bathgate", "Bathampton"]


def test_an_own_name_outranks_an_alternate_name_of_a_similar_place(user, load_places):
    load_places(build_entry("Banjul", 35_000, ["Bathurst"]), build_entry("Bathurst", 30_000))

    assert search_names(user, "bathu") == ["Bathurst", "Banjul"]


def test_a_place_with_several_matching_names_appears_once(user, load_places):
    load_places(build_entry("Munich", 1_200_000, ["München", "Munchen", "Muenchen"]))

    assert search_names(user, "mu") == ["Munich"]


def test_the_largest_places_fill_the_result_limit(user, load_places):
    load_places(*(build_entry(f"Newton {size}", size**4) for size in range(1, 41)))

    assert search_names(user, "ne") == [
        f"Newton {size}" for size in range(40, 40 - RESULT_LIMIT, -1)
    ]


def test_an_overlong_query_is_refused(user):
    response = user.get("/places/search", params={"q": "a" * 201})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["q"]
