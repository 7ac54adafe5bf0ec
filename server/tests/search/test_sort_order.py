import pytest

from tests.factories.coaches import create_coach
from tests.factories.search import create_coach_with_team, search_coach_ids
from tests.factories.teams import SAINT_PIERRE_REUNION, VILLEURBANNE, VINCENNES, create_team

for_each_target = pytest.mark.parametrize("target", ["coaches", "teams"])


def list_distances(viewer, target="teams", **parameters):
    items = viewer.list_items(f"/search/{target}", **parameters)
    return [item["team"]["distanceKm"] for item in items]


def list_items_of_all_pages(viewer, path, **parameters):
    page = viewer.get(path, params=parameters).json()
    if page["nextCursor"] is None:
        return page["items"]
    parameters["cursor"] = page["nextCursor"]
    return page["items"] + list_items_of_all_pages(viewer, path, **parameters)


@for_each_target
def test_nearest_result_is_first(api, target):
    for ground in (VILLEURBANNE, SAINT_PIERRE_REUNION, VINCENNES):
        create_coach_with_team(api, ground=ground)

    distances = list_distances(create_coach_with_team(api), target)

    assert distances == pytest.approx([1.77, 390, 9400], rel=0.01)


def test_distance_is_measured_from_selected_team(api):
    viewer = create_coach_with_team(api)
    selected_team = create_team(viewer, ground=VILLEURBANNE)
    create_coach_with_team(api, ground=VILLEURBANNE)

    assert list_distances(viewer, teamId=selected_team["id"]) == [0]


def test_coach_is_listed_once_with_nearest_team(api):
    create_team(create_coach_with_team(api, ground=VILLEURBANNE))

    assert list_distances(create_coach_with_team(api), "coaches") == [0]


def test_coach_without_team_follows_coaches_with_one(api):
    without_team = create_coach(api)
    with_team = create_coach_with_team(api, ground=SAINT_PIERRE_REUNION)

    assert search_coach_ids(create_coach_with_team(api)) == [with_team.id, without_team.id]


def test_viewer_without_team_gets_no_distance(api):
    create_coach_with_team(api)

    assert list_distances(create_coach(api)) == [None]


@for_each_target
def test_viewer_without_team_gets_own_region_first(api, target):
    other_region = create_coach_with_team(api)
    own_region = create_coach_with_team(api, region="normandie", ground=VILLEURBANNE)

    coach_ids = search_coach_ids(create_coach(api, region="normandie"), target)

    assert coach_ids == [own_region.id, other_region.id]


@for_each_target
@pytest.mark.parametrize("query", ["", "benali"])
@pytest.mark.parametrize("create_viewer", [create_coach, create_coach_with_team])
def test_pages_hold_each_result_once(api, target, query, create_viewer):
    for _ in range(4):
        create_team(create_coach_with_team(api, ground=VINCENNES), ground=VINCENNES)
        create_coach_with_team(api, ground=VILLEURBANNE, region="auvergne_rhone_alpes")
        create_coach(api)
        create_coach(api, region="corse")
    viewer = create_viewer(api)
    path = f"/search/{target}"

    items = list_items_of_all_pages(viewer, path, query=query, limit=2)

    assert items == viewer.list_items(path, query=query)
    assert len(items) == {"coaches": 16, "teams": 12}[target]
