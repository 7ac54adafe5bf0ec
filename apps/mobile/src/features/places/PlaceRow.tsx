import { Row } from "@amical/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";

import { joinDetails } from "../../lib/text";
import { formatCommune, removeCommuneSuffix } from "./address";

type PlaceRowProps = {
  venue: { place: string; commune: string; departmentCode: string };
  detail?: string;
  trailing?: ReactNode;
};

export function PlaceRow({
  venue: { place, commune, departmentCode },
  detail,
  trailing,
}: PlaceRowProps): ReactNode {
  return (
    <Row
      icon={MapPin}
      title={removeCommuneSuffix(place, commune)}
      subtitle={joinDetails(formatCommune(commune, departmentCode), detail)}
      trailing={trailing}
    />
  );
}
