export { CoachScreen as default } from "../../../features/coaches/CoachScreen";
