export { CheckMailboxScreen as default } from "../../features/auth/CheckMailboxScreen";
