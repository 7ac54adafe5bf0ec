import { api, type ChatMessage, useMessagePagesInfiniteQuery } from "@amical/api-client";
import { useEffect } from "react";

import type { PagedQuery } from "../../components/query";
import { useAppDispatch } from "../../store/hooks";

/** Returns the messages exchanged with `coachId`, newest first. */
export function useMessageHistory(coachId: string): PagedQuery<ChatMessage> {
  const dispatch = useAppDispatch();

  // The next visit would otherwise refetch every cached page, one after the other.
  useEffect(() => {
    return () => {
      dispatch(
        api.util.updateQueryData("messagePages", { coachId }, ({ pages, pageParams }) => {
          pages.splice(1);
          pageParams.splice(1);
        }),
      );
    };
  }, [coachId, dispatch]);

  return useMessagePagesInfiniteQuery({ coachId });
}
