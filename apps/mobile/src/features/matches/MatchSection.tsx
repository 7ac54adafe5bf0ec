import type { MatchSummary } from "@amical/api-client";
import { RowGroup, Section } from "@amical/ui";
import type { ReactNode } from "react";

import { MatchRow } from "./MatchRow";

type MatchSectionProps = { title: string; matches: MatchSummary[]; action?: ReactNode };

/** A titled group of match rows. It renders nothing when `matches` is empty. */
export function MatchSection({ title, matches, action }: MatchSectionProps): ReactNode {
  if (matches.length === 0) return null;
  return (
    <Section title={title} action={action}>
      <RowGroup>
        {matches.map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </RowGroup>
    </Section>
  );
}
