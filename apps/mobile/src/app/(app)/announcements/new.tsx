export { CreateAnnouncementScreen as default } from "../../../features/announcements/CreateAnnouncementScreen";
