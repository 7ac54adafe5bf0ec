export { MatchModeScreen as default } from "../../../features/announcements/MatchModeScreen";
