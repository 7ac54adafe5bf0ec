export { EditDetailsScreen as default } from "../../../features/profile/EditDetailsScreen";
