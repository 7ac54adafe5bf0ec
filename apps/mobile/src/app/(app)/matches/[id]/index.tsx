export { MatchScreen as default } from "../../../../features/matches/detail/MatchScreen";
