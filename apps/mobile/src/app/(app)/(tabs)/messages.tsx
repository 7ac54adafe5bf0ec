export { ConversationsScreen as default } from "../../../features/messages/ConversationsScreen";
