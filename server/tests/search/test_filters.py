import pytest

from tests.factories.coaches import create_coach, insert_block
from tests.factories.search import create_coach_with_team, search_coach_ids
from tests.factories.teams import archive_team, create_team

for_each_target = pytest.mark.parametrize("target", ["coaches", "teams"])
for_each_query = pytest.mark.parametrize("query", ["", "benali"])


@for_each_target
@pytest.mark.parametrize(
    "difference",
    [{"sport": "football"}, {"category": "U15"}, {"level": "elite"}, {"region": "bretagne"}],
)
def test_result_meets_every_filter(api, target, difference):
    filters = {"sport": "futsal", "category": "U13", "level": "advanced", "region": "ile_de_france"}
    coach = create_coach_with_team(api, **filters)
    create_coach_with_team(api, **filters | difference)

    assert search_coach_ids(create_coach(api), target, **filters) == [coach.id]


def test_one_team_of_coach_must_meet_all_filters(api):
    coach = create_coach_with_team(api, sport="futsal", category="U15")
    create_team(coach, sport="football", category="U13")

    assert search_coach_ids(create_coach(api), sport="futsal", category="U13") == []


@for_each_query
def test_region_filter_includes_coach_without_team(api, query):
    coach = create_coach(api, region="bretagne")
    create_coach(api, region="corse")

    assert search_coach_ids(create_coach(api), query=query, region="bretagne") == [coach.id]


def test_team_filter_excludes_coach_without_team(api):
    create_coach(api)

    assert search_coach_ids(create_coach(api), sport="football") == []


def test_coach_is_found_in_new_region(api):
    coach = create_coach_with_team(api)

    coach.patch("/me", json={"region": "bretagne"})

    assert search_coach_ids(create_coach(api), region="bretagne") == [coach.id]


@for_each_target
@for_each_query
def test_viewer_is_excluded(api, target, query):
    assert search_coach_ids(create_coach_with_team(api), target, query=query) == []


@for_each_target
@for_each_query
def test_hidden_coaches_are_excluded(api, target, query):
    viewer = create_coach(api)
    insert_block(viewer, create_coach_with_team(api))
    insert_block(create_coach_with_team(api), viewer)
    create_team(create_coach(api, suspended_at=api.clock.now()))
    create_coach(api, verified_at=None)

    assert search_coach_ids(viewer, target, query=query) == []


@for_each_query
def test_archived_team_is_excluded(api, query):
    coach = create_coach(api)

    archive_team(coach, create_team(coach))

    assert search_coach_ids(create_coach(api), "teams", query=query) == []
