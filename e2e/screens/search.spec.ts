import {
  getField,
  getText,
  pressButton,
  selectOption,
  waitForSheetToClose,
} from "../support/actions";
import { defineScene, scrollToHeading } from "./capture";
import { createSceneCoach } from "./sceneData";

defineScene(
  "coach mode",
  async ({ strings: { common, enums, search }, openPhone, signInSeededCoach, captureScreen }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/coach-mode" });
    await page.getByRole("link").first().waitFor();
    await captureScreen(page, "coach-mode");

    await pressButton(page, search.filters.title);
    await selectOption(page, enums.sport.football);
    await selectOption(page, enums.category.U13);
    await pressButton(page, new RegExp(`^${common.region}`));
    await selectOption(page, enums.region.ile_de_france);
    await captureScreen(page, "coach-mode-filter-sheet");

    await pressButton(page, search.filters.show.teams);
    await waitForSheetToClose(page);
    await captureScreen(page, "coach-mode-filtered");

    await getField(page, search.placeholder).fill("zzzz");
    await getText(page, search.empty.title).waitFor();
    await captureScreen(page, "coach-mode-empty");

    await pressButton(page, search.empty.reset);
    await pressButton(page, search.filters.title);
    await selectOption(page, search.target.coaches);
    await pressButton(page, search.filters.show.coaches);
    await waitForSheetToClose(page);
    await page.context().setOffline(true);
    await scrollToHeading(page, search.title);
    await captureScreen(page, "coach-mode-coaches-offline");

    await getField(page, search.placeholder).fill("Bondy");
    await getText(page, common.loadFailed).waitFor();
    await captureScreen(page, "coach-mode-error");
  },
);

defineScene(
  "coach profile",
  async ({
    api,
    strings: { coaches, common, search },
    openPhone,
    signInSeededCoach,
    captureScreen,
  }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/coach-mode" });
    async function openProfile(name: string) {
      await getField(page, search.placeholder).fill(name);
      await page.getByRole("heading", { name: search.order.similarity }).waitFor();
      await page.getByRole("link", { name }).first().click();
      await page.getByTestId("ground-dot").waitFor();
    }

    await openProfile("Villardière");
    await captureScreen(page, "coach-profile-long-name");

    await pressButton(page, common.back);
    await openProfile("Karukera");
    await captureScreen(page, "coach-profile-overseas");

    await pressButton(page, common.back);
    await openProfile("Sophie Martin");
    await captureScreen(page, "coach-profile");

    await page.context().setOffline(true);
    await getText(page, coaches.homeGround).waitFor();
    await captureScreen(page, "coach-profile-offline");
    await page.context().setOffline(false);

    const coachWithoutTeam = await createSceneCoach(api);
    await page.goto(`/coaches/${coachWithoutTeam.id}`);
    await getText(page, coaches.noTeam.title).waitFor();
    await captureScreen(page, "coach-profile-no-team");

    await page.goto(`/coaches/${crypto.randomUUID()}`);
    await getText(page, coaches.notFound).waitFor();
    await captureScreen(page, "coach-profile-not-found");

    await page.route(`${api.url}/coaches/*`, () => undefined);
    await page.reload();
    await page.getByRole("progressbar").waitFor();
    await captureScreen(page, "coach-profile-loading");
  },
);

defineScene(
  "alerts",
  async ({ strings: { search }, openPhone, signInSeededCoach, captureScreen }) => {
    const page = await openPhone({ coach: await signInSeededCoach("karim"), path: "/alerts" });
    await getText(page, search.alerts.description).waitFor();
    await captureScreen(page, "alerts");

    await pressButton(page, new RegExp(search.alerts.delete.label.replace("{{criteria}}", "")));
    await captureScreen(page, "alerts-delete");

    const emptyPage = await openPhone({ coach: await signInSeededCoach("awa"), path: "/alerts" });
    await getText(emptyPage, search.alerts.empty.title).waitFor();
    await captureScreen(emptyPage, "alerts-empty");
  },
);
