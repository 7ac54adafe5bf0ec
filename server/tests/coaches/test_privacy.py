"""No response to another coach holds an e-mail address, a push token or a player's name."""

import re

from tests.factories.announcements import create_announcement, create_interest
from tests.factories.challenges import create_challenge
from tests.factories.matches import HOME_PLAYERS, add_home_goal, create_live_match, insert_match
from tests.factories.messages import send_message
from tests.factories.sockets import open_socket

PUSH_TOKEN = "private-push-token"

# Matches "<schema>.<field>".
PRIVATE_FIELD_PATTERN = re.compile(
    r"\..*(email|phone|pushToken|password)|(player|scorer).*name", re.IGNORECASE
)

# Private field -> the operations that return it, always from the caller's own data
OWN_DATA_OPERATIONS = {
    "OwnCoach.email": {"sign_in", "get_own_coach", "update_own_coach"},
    "OwnPlayer.name": {"list_own_teams", "create_team", "update_team"},
    "LineupPlayer.name": {"get_lineup", "replace_lineup"},
    "PlayerSeason.name": {"get_team_season", "list_least_used_players"},
}
# Null for the opponent, as the tests of response values show.
MASKED_FIELDS = {"MatchGoal.playerName", "MatchPlayer.name"}


def collect_schema_names(node, schemas):
    """Return the names of the schemas that `node` references, directly or not."""
    names, pending_nodes = set(), [node]
    while pending_nodes:
        new_names = (
            set(re.findall(r"#/components/schemas/([\w-]+)", str(pending_nodes.pop()))) - names
        )
        names |= new_names
        pending_nodes += [schemas[name] for name in new_names]
    return names


def list_private_fields(operation, schemas):
    fields = (
        f"{name}.{field}"
        for name in collect_schema_names(operation["responses"], schemas)
        for field in schemas[name].get("properties", {})
    )
    return set(filter(PRIVATE_FIELD_PATTERN.search, fields)) - MASKED_FIELDS


def create_shared_items(api, match):
    """Connect the coaches of `match` through every feature, and return the ids of the items."""
    owner, viewer = match.home_coach, match.away_coach
    owner.put("/me/push-token", json={"pushToken": PUSH_TOKEN}).raise_for_status()
    add_home_goal(match)
    send_message(owner, viewer)
    viewer_announcement = create_announcement(viewer, match.away_team)
    return [
        owner.id,
        match.id,
        match.home_team["id"],
        match.away_team["id"],
        viewer_announcement["id"],
        insert_match(api, match.home_team, match.away_team, score=(1, 0)),
        create_interest(owner, viewer_announcement, match.home_team)["id"],
        create_announcement(owner, match.home_team)["id"],
        create_challenge(owner, match.home_team, match.away_team)["id"],
    ]


def find_private_values(text, match):
    values = [match.home_coach.email, PUSH_TOKEN, *(player["name"] for player in HOME_PLAYERS)]
    return [value for value in values if value in text]


def test_only_operations_on_own_data_declare_private_fields(api):
    document = api.app.openapi()
    operation_ids = {}

    for path_item in document["paths"].values():
        for operation in path_item.values():
            for field in list_private_fields(operation, document["components"]["schemas"]):
                operation_ids.setdefault(field, set()).add(operation["operationId"])

    assert operation_ids == OWN_DATA_OPERATIONS


def test_no_get_operation_returns_private_values_of_other_coach(api):
    match = create_live_match(api)
    item_ids = create_shared_items(api, match)
    urls = {
        re.sub(r"\{\w+\}", item_id, path)
        for path, path_item in api.app.openapi()["paths"].items()
        if "get" in path_item
        for item_id in item_ids
    }

    text = "".join(match.away_coach.get(url).text for url in urls)

    assert match.home_team["club"] in text
    assert find_private_values(text, match) == []


def test_no_socket_event_holds_private_values_of_other_coach(api):
    match = create_live_match(api)

    with open_socket(match.away_coach) as socket:
        add_home_goal(match)
        events = socket.list_events("match.updated")

    assert events
    assert find_private_values(str(events), match) == []
