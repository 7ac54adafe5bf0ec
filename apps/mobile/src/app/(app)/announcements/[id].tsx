export { AnnouncementScreen as default } from "../../../features/announcements/AnnouncementScreen";
