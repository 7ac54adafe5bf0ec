/** Direct API calls, which arrange the data of a test. */

import { randomUUID } from "node:crypto";

import type { OwnTeam, Registration, SignInResult, TeamCreation } from "@amical/api-client";
import { expect } from "@playwright/test";

export const PASSWORD = "correct horse battery";
export const MONTREUIL = { place: "Stade des Guilands, Montreuil", lat: 48.8641, lng: 2.4432 };
export const VINCENNES = { place: "Stade Léon-Bonvoisin, Vincennes", lat: 48.8486, lng: 2.4377 };

type Mail = {
  to: string;
  subject: string;
  text: string;
  attachments: { filename: string; content: string }[];
};

export type Api = ReturnType<typeof createApi>;
export type Coach = Awaited<ReturnType<typeof signIn>>;

export function createApi(url: string, token?: string) {
  return {
    url,
    async request<Result>(method: string, path: string, body?: object): Promise<Result> {
      const response = await fetch(url + path, {
        method,
        headers: {
          "Content-Type": "application/json",
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        ...(body && { body: JSON.stringify(body) }),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
      return JSON.parse(text || "null");
    },
  };
}

export async function setServerClockOffset(api: Api, offsetMinutes: number) {
  await api.request("POST", "/dev/clock", { offsetSeconds: offsetMinutes * 60 });
}

export async function waitForMail(api: Api, email: string, subject: string | RegExp) {
  let mail: Mail | undefined;
  await expect(async () => {
    const mails = await api.request<Mail[]>("GET", "/dev/mails");
    mail = mails.findLast(
      (candidate) => candidate.to === email && candidate.subject.match(subject),
    );
    expect(mail).toBeDefined();
  }).toPass({ timeout: 15_000, intervals: [100] });
  return { ...mail, link: mail?.text.match(/http\S+/)?.[0] ?? "" };
}

export async function signIn(api: Api, email: string, password: string) {
  const { token, coach } = await api.request<SignInResult>("POST", "/auth/login", {
    email,
    password,
  });
  return { ...coach, token, request: createApi(api.url, token).request };
}

/** Registers, verifies and signs in a coach with a unique e-mail address. */
export async function createCoach(api: Api, fields: Partial<Registration> = {}) {
  const email = `${randomUUID()}@example.org`;
  const defaults = {
    firstName: "Alex",
    lastName: "Durand",
    region: "ile_de_france",
    language: "en",
  };
  await api.request("POST", "/auth/register", {
    ...defaults,
    ...fields,
    email,
    password: PASSWORD,
  });
  const { link } = await waitForMail(api, email, /e-mail/);
  await api.request("POST", `/auth/verify${new URL(link).search}`);
  return signIn(api, email, PASSWORD);
}

/** Returns a name that no other test of the same API process uses. */
export function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}

export function createTeam(coach: Coach, fields: Partial<TeamCreation> = {}, ground = MONTREUIL) {
  return coach.request<OwnTeam>("POST", "/teams", {
    club: createUniqueName("Club"),
    name: "U13 A",
    sport: "football",
    category: "U13",
    level: "advanced",
    region: "ile_de_france",
    groundAddress: ground.place,
    groundLat: ground.lat,
    groundLng: ground.lng,
    ...fields,
  });
}

/** Returns the `date` and `time` in Paris at the given offset from now. */
export function getParisSlot({ days = 0, minutes = 0 }) {
  const instant = new Date(Date.now() + (days * 24 * 60 + minutes) * 60_000);
  // The Swedish format is "YYYY-MM-DD HH:MM:SS".
  const text = instant.toLocaleString("sv-SE", { timeZone: "Europe/Paris" });
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}
