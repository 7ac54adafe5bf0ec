export { EditTeamScreen as default } from "../../../../features/teams/EditTeamScreen";
