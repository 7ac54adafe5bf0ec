export { PlayingTimeScreen as default } from "../../../../features/statistics/PlayingTimeScreen";
