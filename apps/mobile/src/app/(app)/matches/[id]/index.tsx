export { MatchScreen as default } from "../../../../features/matches/MatchScreen";
