from uuid import uuid4

from tests.factories.coaches import create_coach
from tests.factories.teams import build_team_body, create_team, update_team
from tests.harness import get_error, get_field_errors

PLAYERS = [{"name": "Inès", "number": 7}, {"name": "Noah", "number": 9}]


def test_created_team_is_listed(api):
    coach = create_coach(api)

    team = create_team(coach, players=PLAYERS, prefDays=["saturday"])

    assert coach.list_items("/me/teams") == [team]


def test_list_excludes_teams_of_other_coaches(api):
    create_team(create_coach(api))

    assert create_coach(api).list_items("/me/teams") == []


def test_ground_commune_is_derived_from_coordinates(api):
    team = create_team(create_coach(api))

    assert (team["groundCommune"], team["groundDepartmentCode"]) == ("Montreuil", "93")


def test_ground_outside_france_is_rejected(api):
    response = create_coach(api).post("/teams", json=build_team_body(groundLat=0, groundLng=0))

    assert get_field_errors(response) == {"groundAddress": "outside_france"}


def test_preferred_days_are_sorted_and_deduplicated(api):
    team = create_team(create_coach(api), prefDays=["sunday", "monday", "sunday"])

    assert team["prefDays"] == ["monday", "sunday"]


def test_retried_creation_creates_one_team(api):
    coach = create_coach(api)
    client_id = str(uuid4())

    create_team(coach, clientId=client_id, players=PLAYERS)
    create_team(coach, clientId=client_id, players=PLAYERS)

    assert len(coach.list_items("/me/teams")) == 1


def test_thirty_first_team_is_rejected(api):
    coach = create_coach(api)
    for _ in range(30):
        create_team(coach)

    assert get_error(coach.post("/teams", json=build_team_body())) == (409, "team_limit_reached")


def test_duplicate_shirt_number_is_rejected(api):
    body = build_team_body(players=[*PLAYERS, {"name": "Jade", "number": 9}])

    response = create_coach(api).post("/teams", json=body)

    assert get_field_errors(response) == {"players.2.number": "duplicate_number"}


def test_players_keep_ids_when_swapping_numbers(api):
    coach = create_coach(api)
    team = create_team(coach, players=PLAYERS)
    ines, noah = team["players"]
    swapped_players = [noah | {"number": 7}, ines | {"number": 9}]

    update_team(coach, team, players=swapped_players)

    assert coach.list_items("/me/teams")[0]["players"] == swapped_players


def test_update_removes_unlisted_players(api):
    coach = create_coach(api)
    team = create_team(coach, players=PLAYERS)

    update_team(coach, team, players=team["players"][:1])

    assert coach.list_items("/me/teams")[0]["players"] == team["players"][:1]


def test_update_without_players_field_keeps_players(api):
    coach = create_coach(api)
    team = create_team(coach, players=PLAYERS)

    assert update_team(coach, team).json()["players"] == team["players"]


def test_update_of_other_coach_team_is_not_found(api):
    team = create_team(create_coach(api))

    assert get_error(update_team(create_coach(api), team)) == (404, "not_found")


def test_player_id_of_other_team_leaves_that_player_unchanged(api):
    owner = create_coach(api)
    team = create_team(owner, players=PLAYERS)

    create_team(create_coach(api), players=[team["players"][0] | {"name": "Renamed"}])

    assert owner.list_items("/me/teams") == [team]


def test_unchanged_players_sent_without_ids_keep_their_ids(api):
    coach = create_coach(api)
    team = create_team(coach, players=PLAYERS)

    assert update_team(coach, team, players=PLAYERS).json()["players"] == team["players"]
