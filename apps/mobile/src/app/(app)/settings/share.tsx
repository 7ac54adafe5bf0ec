export { ShareAppScreen as default } from "../../../features/account/ShareAppScreen";
