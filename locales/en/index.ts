import account from "./account.json";
import announcements from "./announcements.json";
import auth from "./auth.json";
import challenges from "./challenges.json";
import coaches from "./coaches.json";
import common from "./common.json";
import enums from "./enums.json";
import errors from "./errors.json";
import live from "./live.json";
import matches from "./matches.json";
import messages from "./messages.json";
import moderation from "./moderation.json";
import notifications from "./notifications.json";
import places from "./places.json";
import profile from "./profile.json";
import result from "./result.json";
import search from "./search.json";
import statistics from "./statistics.json";
import teams from "./teams.json";

export const en = {
  account,
  announcements,
  auth,
  challenges,
  coaches,
  common,
  enums,
  errors,
  live,
  matches,
  messages,
  moderation,
  notifications,
  places,
  profile,
  result,
  search,
  statistics,
  teams,
};
