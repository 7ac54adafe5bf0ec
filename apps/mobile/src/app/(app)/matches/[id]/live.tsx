export { LiveMatchScreen as default } from "../../../../features/matches/live/LiveMatchScreen";
