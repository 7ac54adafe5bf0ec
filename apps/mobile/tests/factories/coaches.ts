import type { CoachSummary, OwnCoach } from "@amical/api-client";

export const OWN_COACH_ID = "00000000-0000-4000-8000-000000000001";
export const OTHER_COACH_ID = "00000000-0000-4000-8000-000000000002";

export function buildOtherCoach(fields: Partial<CoachSummary> = {}): CoachSummary {
  return {
    id: OTHER_COACH_ID,
    firstName: "Sophie",
    lastName: "Martin",
    region: "ile_de_france",
    avatarUrl: null,
    ...fields,
  };
}

export function buildOwnCoach(fields: Partial<OwnCoach> = {}): OwnCoach {
  return {
    ...buildOtherCoach({ id: OWN_COACH_ID, firstName: "Karim", lastName: "Benali" }),
    email: "karim@example.org",
    language: "en",
    notifyNewCoach: true,
    notifyNewMatch: true,
    notifyByMail: true,
    createdAt: "2027-01-01T09:00:00Z",
    ...fields,
  };
}
