export { BlockedCoachesScreen as default } from "../../../features/moderation/BlockedCoachesScreen";
