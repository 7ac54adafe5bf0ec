import type { OwnPlayer } from "@amical/api-client";
import { Row } from "@amical/ui";
import type { ReactNode } from "react";

import { ShirtNumber } from "./ShirtNumber";

type PlayerRowProps = { player: Pick<OwnPlayer, "name" | "number">; trailing: ReactNode };

export function PlayerRow({ player: { name, number }, trailing }: PlayerRowProps): ReactNode {
  return <Row title={name} leading={<ShirtNumber number={number} />} trailing={trailing} />;
}
