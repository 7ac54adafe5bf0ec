from collections import Counter
from uuid import UUID

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.factories.matches import create_match, get_match, insert_match
from tests.factories.sockets import open_socket

# Few client ids and a rare end, so that most sequences replay goals in a running match.
COMMAND_TYPES = [
    *["goal.add", "match.start"] * 4,
    *["goal.delete", "match.pause", "match.resume"] * 2,
    "match.end",
]
STEPS = st.fixed_dictionaries(
    {
        "type": st.sampled_from(COMMAND_TYPES),
        "sender": st.sampled_from(["home", "away"]),
        "team": st.sampled_from(["homeTeamId", "awayTeamId"]),
        "client_id": st.integers(1, 4).map(lambda number: str(UUID(int=number))),
        "delay_ms": st.sampled_from([0, 59_999, 60_000, 300_000, 1_200_000]),
    }
)


def execute_step(socket, step, match):
    if step["type"] != "goal.delete":
        socket.send_command(
            step["type"],
            clientId=step["client_id"],
            matchId=match["id"],
            teamId=match[step["team"]],
        )
    elif match["goals"]:
        socket.coach.delete(f"/goals/{match['goals'][0]['id']}")


def list_match_states(api, fixture, steps):
    """Execute `steps` on a new match, and return the match before and after each step."""
    match_id = insert_match(api, fixture.home_team, fixture.away_team, api.clock.now())
    states = [get_match(fixture.home_coach, match_id)]
    with open_socket(fixture.home_coach) as home, open_socket(fixture.away_coach) as away:
        for step in steps:
            api.clock.advance(milliseconds=step["delay_ms"])
            execute_step(home if step["sender"] == "home" else away, step, states[-1])
            states.append(get_match(fixture.home_coach, match_id))
    return states


def test_any_command_order_keeps_score_and_clock_consistent(api):
    fixture = create_match(api)

    @seed(2027)
    @settings(max_examples=10)
    @given(st.lists(STEPS, min_size=10, max_size=20))
    def check_invariants(steps):
        states = list_match_states(api, fixture, steps)

        for state in states:
            goal_counts = Counter(goal["side"] for goal in state["goals"])
            assert goal_counts == Counter(home=state["homeScore"], away=state["awayScore"])
        minutes = [state["minute"] or 0 for state in states]
        assert minutes == sorted(minutes)

    check_invariants()
