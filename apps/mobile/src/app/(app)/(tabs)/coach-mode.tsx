export { CoachModeScreen as default } from "../../../features/search/CoachModeScreen";
