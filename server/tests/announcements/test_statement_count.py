import pytest
from sqlalchemy import event

from tests.factories.announcements import create_pending_interest


@pytest.fixture
def executed_statements(api):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = api.context.database.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


def test_filtered_feed_takes_one_statement_after_authentication(api, executed_statements):
    interest = create_pending_interest(api)
    executed_statements.clear()

    interest.author.list_items("/announcements", teamId=interest.interested_team["id"], radiusKm=30)

    assert len(executed_statements) == 2
