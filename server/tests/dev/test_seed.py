import asyncio
from datetime import datetime

import pytest
from sqlalchemy import select

from amical.matches.models import Match, MatchState
from dev.seed import seed_database


@pytest.mark.parametrize(
    "instant",
    [
        pytest.param("2027-03-28T00:50Z", id="start_of_summer_time"),
        pytest.param("2027-10-31T01:10Z", id="end_of_summer_time"),
        pytest.param("2027-12-31T23:55Z", id="end_of_year"),
    ],
)
def test_seed_has_matches_in_every_state_but_paused(api, database_url, instant):
    asyncio.run(seed_database(database_url, datetime.fromisoformat(instant)))

    with api.begin_transaction() as session:
        assert set(session.scalars(select(Match.state))) == set(MatchState) - {MatchState.PAUSED}
