export { AddTeamScreen as default } from "../../../features/teams/AddTeamScreen";
