import { api, type OwnTeam } from "@amical/api-client";

import type { AppThunk } from "../../store/types";

/** Puts `savedTeam` in the cached list, so that the next screen has it before the list is refetched. */
export function storeOwnTeam(savedTeam: OwnTeam): AppThunk {
  return (dispatch) => {
    dispatch(
      api.util.updateQueryData("listOwnTeams", undefined, ({ items }) => {
        const index = items.findIndex((team) => team.id === savedTeam.id);
        if (index >= 0) items[index] = savedTeam;
        else items.push(savedTeam);
      }),
    );
  };
}
