export { TeamSeasonScreen as default } from "../../../../features/statistics/TeamSeasonScreen";
