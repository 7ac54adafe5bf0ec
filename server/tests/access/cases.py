"""Every route and socket command, aimed at the data of one coach.

`$name` in a case stands for the id of that coach's row: see the `target_ids` fixture.
"""

import json
import re
from dataclasses import dataclass
from string import Template

from tests.factories.announcements import SCHEDULE
from tests.factories.coaches import PASSWORD
from tests.factories.teams import build_team_body


@dataclass(frozen=True)
class Case:
    """A valid request, and the status that it gets from an unrelated coach."""

    expected_status: int
    path_id: str = ""
    body: dict | None = None
    query: dict | None = None


PUBLIC_ROUTES = {
    "GET /",
    "GET /a/{id}",
    "GET /auth/reset-password",
    "GET /auth/verify",
    "GET /delete-account",
    "GET /health",
    "GET /health/ready",
    "GET /open/{kind}/{id}",
    "GET /openapi.json",
    "GET /privacy",
    "GET /terms",
    "GET /ws",
    "POST /auth/forgot",
    "POST /auth/login",
    "POST /auth/register",
    "POST /auth/resend",
    "POST /auth/reset-password",
    "POST /auth/reset-password/submit",
    "POST /auth/verify",
    "POST /auth/verify/submit",
    "POST /delete-account",
}

CHALLENGE_FIELDS = {"fromTeamId": "$team", "toTeamId": "$opponent_team", **SCHEDULE}

PROTECTED_ROUTES = {
    "POST /auth/logout": Case(204),
    "GET /me": Case(200),
    "PATCH /me": Case(200, body={"id": "$coach", "firstName": "Léa"}),
    "DELETE /me": Case(204, body={"password": PASSWORD}),
    "POST /me/export": Case(204),
    "PUT /me/push-token": Case(204, body={"pushToken": "unrelated-push-token"}),
    "GET /places": Case(200, query={"query": "Montreuil"}),
    # Teams
    "GET /me/teams": Case(200),
    "POST /teams": Case(201, body=build_team_body(coachId="$coach")),
    "PUT /teams/{id}": Case(404, "$team", build_team_body(sport="futsal")),
    "GET /teams/{id}/open-items": Case(404, "$team"),
    "GET /teams/{id}/season": Case(404, "$team"),
    "POST /teams/{id}/archive": Case(404, "$team"),
    # Announcements
    "GET /announcements": Case(200),
    "POST /announcements": Case(404, body={"teamId": "$team", "side": "home", **SCHEDULE}),
    "GET /announcements/{id}": Case(200, "$announcement"),
    "GET /announcements/{id}/suggestions": Case(404, "$announcement"),
    "POST /announcements/{id}/withdraw": Case(404, "$announcement"),
    "POST /announcements/{id}/interests": Case(404, "$announcement", {"teamId": "$opponent_team"}),
    "POST /interests/{id}/accept": Case(404, "$interest"),
    "POST /interests/{id}/decline": Case(404, "$interest"),
    "POST /interests/{id}/withdraw": Case(404, "$interest"),
    "GET /me/announcements": Case(200),
    "GET /me/interests": Case(200),
    # Challenges
    "GET /challenges": Case(200),
    "POST /challenges": Case(404, body=CHALLENGE_FIELDS),
    "GET /challenges/preview": Case(404, query=CHALLENGE_FIELDS),
    "GET /challenges/{id}": Case(404, "$challenge"),
    "POST /challenges/{id}/accept": Case(404, "$challenge"),
    "POST /challenges/{id}/decline": Case(404, "$challenge"),
    "POST /challenges/{id}/withdraw": Case(404, "$challenge"),
    # Matches
    "GET /matches": Case(200, query={"teamId": "$team"}),
    "GET /matches/{id}": Case(404, "$match"),
    "POST /matches/{id}/cancel": Case(404, "$match"),
    "PUT /matches/{id}/score-report": Case(404, "$match", {"homeScore": 1, "awayScore": 0}),
    "GET /matches/{id}/lineup": Case(404, "$match"),
    "PUT /matches/{id}/lineup": Case(404, "$match", {"playerIds": []}),
    "GET /matches/{id}/least-used-players": Case(404, "$match"),
    "DELETE /goals/{id}": Case(404, "$goal"),
    # Messages
    "GET /conversations": Case(200),
    "GET /conversations/unread-count": Case(200),
    "GET /conversations/{coachId}": Case(200, "$coach"),
    "GET /conversations/{coachId}/messages": Case(200, "$coach"),
    "POST /conversations/{coachId}/read": Case(204, "$coach"),
    # Notifications
    "GET /notifications": Case(200),
    "GET /notifications/unread-count": Case(200),
    "POST /notifications/read": Case(204),
    "POST /notifications/{id}/read": Case(404, "$notification"),
    # Search
    "GET /search/coaches": Case(200),
    "GET /search/teams": Case(200),
    "GET /coaches/{id}": Case(200, "$coach"),
    "GET /alerts": Case(200),
    "POST /alerts": Case(201, body={"target": "teams", "sport": "futsal"}),
    "DELETE /alerts/{id}": Case(404, "$alert"),
    # Moderation
    "GET /coaches/{id}/open-items": Case(200, "$coach"),
    "PUT /coaches/{id}/block": Case(204, "$coach"),
    "DELETE /coaches/{id}/block": Case(204, "$coach"),
    "GET /me/blocks": Case(200),
    "POST /abuse-reports": Case(204, body={"subjectType": "conversation", "subjectId": "$coach"}),
}

# An accepted command counts as status 200.
SOCKET_COMMANDS = {
    "message.send": Case(
        200, body={"recipientId": "$opponent", "senderId": "$coach", "text": "Salut"}
    ),
    "goal.add": Case(404, body={"matchId": "$match", "teamId": "$team"}),
    "match.start": Case(404, body={"matchId": "$match"}),
    "match.pause": Case(404, body={"matchId": "$match"}),
    "match.resume": Case(404, body={"matchId": "$match"}),
    "match.end": Case(404, body={"matchId": "$match"}),
}


def substitute_ids(value, target_ids):
    return json.loads(Template(json.dumps(value)).substitute(target_ids))


def request_route(client, route, target_ids):
    case = PROTECTED_ROUTES[route]
    path_id, body, query = substitute_ids([case.path_id, case.body, case.query], target_ids)
    method, path = re.sub(r"\{\w+\}", path_id, route).split()
    return client.request(method, path, json=body, params=query)
