import pytest

from tests.factories.coaches import create_coach
from tests.factories.teams import MONTREUIL, VILLEURBANNE, archive_team, create_team
from tests.harness import get_field_errors


def search_first_place(coach, query):
    return coach.list_items("/places", query=query)[0]


def test_search_returns_commune_and_address(api):
    response = create_coach(api).get("/places", params={"query": "Stade des Guilands, 93100"})

    expected_place = {
        "code": "93048",
        "name": "Montreuil",
        "postcode": "93100",
        "departmentCode": "93",
        "departmentName": "Seine-Saint-Denis",
        "region": "ile_de_france",
        "lat": pytest.approx(48.86, abs=0.01),
        "lng": pytest.approx(2.44, abs=0.01),
        "address": "Stade des Guilands, Montreuil",
        "distanceKm": None,
    }
    assert response.json() == {"items": [expected_place], "nextCursor": None}


def test_homonym_in_region_of_coach_is_first(api):
    coach = create_coach(api, region="ile_de_france")

    assert search_first_place(coach, "Saint-Denis")["departmentCode"] == "93"


def test_distance_is_from_ground_of_first_team(api):
    coach = create_coach(api)
    create_team(coach, ground=VILLEURBANNE)
    create_team(coach, ground=MONTREUIL)

    assert search_first_place(coach, "93100")["distanceKm"] == pytest.approx(390, abs=2)


def test_distance_ignores_archived_team(api):
    coach = create_coach(api)
    archived_team = create_team(coach, ground=VILLEURBANNE)
    create_team(coach, ground=MONTREUIL)
    archive_team(coach, archived_team)

    assert search_first_place(coach, "93100")["distanceKm"] == pytest.approx(0, abs=1)


def test_distance_ignores_teams_of_other_coaches(api):
    create_team(create_coach(api))

    assert search_first_place(create_coach(api), "93100")["distanceKm"] is None


def test_blank_query_returns_no_items(api):
    assert create_coach(api).list_items("/places", query=" ") == []


@pytest.mark.parametrize("query", ["a" * 201, "Paris\x00"], ids=["too_long", "nul_character"])
def test_invalid_query_is_rejected(api, query):
    response = create_coach(api).get("/places", params={"query": query})

    assert list(get_field_errors(response)) == ["query"]


def test_search_requires_sign_in(api):
    assert api.get("/places", params={"query": "Paris"}).status_code == 401
