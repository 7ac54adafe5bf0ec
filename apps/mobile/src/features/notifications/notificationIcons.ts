import type { NotificationKind } from "@amical/api-client";
import type { LucideIcon } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleX from "lucide-react-native/icons/circle-x";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Hand from "lucide-react-native/icons/hand";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Swords from "lucide-react-native/icons/swords";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Trophy from "lucide-react-native/icons/trophy";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserPlus from "lucide-react-native/icons/user-plus";

export const NOTIFICATION_ICONS: Record<NotificationKind, LucideIcon> = {
  coach_joined: UserPlus,
  alert_matched: BellRing,
  message_received: MessageCircle,
  announcement_posted: Megaphone,
  announcements_grouped: Megaphone,
  announcement_withdrawn: Undo2,
  interest_received: Hand,
  interest_declined: CircleX,
  interest_withdrawn: Undo2,
  challenge_received: Swords,
  challenge_declined: CircleX,
  challenge_withdrawn: Undo2,
  reschedule_proposed: CalendarClock,
  match_scheduled: CalendarCheck,
  match_rescheduled: CalendarClock,
  match_cancelled: CalendarX,
  match_reminder: CalendarClock,
  result_requested: ClipboardCheck,
  result_reminder: ClipboardCheck,
  result_disputed: TriangleAlert,
  result_confirmed: Trophy,
};
