export { AlertsScreen as default } from "../../features/search/AlertsScreen";
