from datetime import UTC, datetime, timedelta

import pytest

from amical.cli import main
from tests.factories.accounts import sign_in
from tests.factories.coaches import create_coach
from tests.factories.matches import create_match, get_match
from tests.factories.scenarios import report_abuse
from tests.harness import get_error


def create_report(api, age_days, note):
    # The command reads the system clock.
    api.clock.current_time = datetime.now(UTC) - timedelta(days=age_days)
    report_abuse(create_coach(api), "coach", create_coach(api).id, note=note).raise_for_status()


def test_reports_lists_last_30_days(api, capsys):
    create_report(api, 31, "Ancien")
    create_report(api, 29, "Récent")

    main(["reports"])

    output = capsys.readouterr().out
    assert "Récent" in output
    assert "Ancien" not in output


def test_reports_escapes_control_characters(api, capsys):
    create_report(api, 0, "\x1b[2J")

    main(["reports"])

    assert r"Note: '\x1b[2J'" in capsys.readouterr().out


def test_suspend_by_email_refuses_sign_in(api):
    coach = create_coach(api)

    main(["suspend", coach.email.upper()])

    assert get_error(sign_in(api, coach.email)) == (403, "suspended")


def test_suspend_revokes_session_tokens(api):
    coach = create_coach(api)

    main(["suspend", coach.id])

    assert coach.get("/me").status_code == 401


def test_suspend_cancels_scheduled_match(api):
    match = create_match(api)

    main(["suspend", match.home_coach.id])

    assert get_match(match.away_coach, match.id)["state"] == "cancelled"


def test_restore_allows_sign_in(api):
    coach = create_coach(api, suspended_at=api.clock.now())

    main(["restore", coach.email])

    assert sign_in(api, coach.email).status_code == 200


def test_unknown_coach_is_named():
    with pytest.raises(SystemExit, match="No coach has the e-mail address or id 'unknown'"):
        main(["suspend", "unknown"])
