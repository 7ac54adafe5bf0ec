from amical.announcements.models import Announcement
from amical.announcements.schemas import Venue
from amical.matches.models import Side
from amical.teams.models import Team


def get_match_venue(announcement: Announcement, interested_team: Team) -> Venue:
    """Return the announced place, or the ground of `interested_team` when the poster travels."""
    if announcement.side is Side.HOME:
        return Venue.model_validate(announcement)
    return Venue(
        place=interested_team.ground_address,
        lat=interested_team.ground_lat,
        lng=interested_team.ground_lng,
        commune=interested_team.ground_commune,
        department_code=interested_team.ground_department_code,
    )
