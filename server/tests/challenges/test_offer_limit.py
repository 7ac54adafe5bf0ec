from amical.announcements.notifications import OFFERS_PER_COACH
from amical.core.rate_limits import RateLimitCounter
from tests.factories.announcements import create_announcement, create_opponent, post_interest
from tests.factories.challenges import post_challenge
from tests.harness import get_error


def create_coach_at_limit(api):
    coach, team = create_opponent(api)
    counter = RateLimitCounter(
        key=OFFERS_PER_COACH.build_key(coach.id),
        hit_count=100,
        expires_at=api.clock.now() + OFFERS_PER_COACH.window,
    )
    with api.begin_transaction() as session:
        session.add(counter)
    return coach, team


def test_challenge_past_hourly_limit_is_refused(api):
    coach, team = create_coach_at_limit(api)
    _, opponent_team = create_opponent(api)

    assert get_error(post_challenge(coach, team, opponent_team)) == (429, "rate_limited")


def test_interest_past_hourly_limit_is_refused(api):
    coach, team = create_coach_at_limit(api)
    announcement = create_announcement(*create_opponent(api))

    assert get_error(post_interest(coach, announcement, team)) == (429, "rate_limited")
