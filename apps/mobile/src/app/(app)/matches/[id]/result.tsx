export { ResultScreen as default } from "../../../../features/matches/result/ResultScreen";
