import type { GroundMapProps } from "@amical/mobile/src/adapters/types";
import { Text, useColors, useThemeName, XStack } from "@amical/ui";
import type { ReactNode } from "react";

// Simplified from Natural Earth's 1:10m countries (public domain). Path points are "lng,lat".
import territories from "./territories.json";

type Territory = (typeof territories)[number];

const VIEW_HEIGHT = 180;
const SEA_COLORS = { light: "#d9e8f0", dark: "#121c28" };
const LAND_COLORS = { light: "#cfe8c6", dark: "#1f4428" };

function findNearestTerritory(lat: number, lng: number): Territory {
  const getDistance = (centre: Territory): number => Math.hypot(centre.lat - lat, centre.lng - lng);
  return territories.reduce((nearest, territory) =>
    getDistance(territory) < getDistance(nearest) ? territory : nearest,
  );
}

/** The red dot on an outline of mainland France, or of the overseas region that contains it. */
export function BrowserGroundMap({ lat, lng }: GroundMapProps): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();
  const territory = findNearestTerritory(lat, lng);
  // An equirectangular projection whose origin is the centre of the territory.
  const latScale = -VIEW_HEIGHT / territory.latSpan;
  const lngScale = -latScale * Math.cos((territory.lat * Math.PI) / 180);
  const dot = { cx: (lng - territory.lng) * lngScale, cy: (lat - territory.lat) * latScale };
  return (
    <>
      <svg
        width="100%"
        height="100%"
        viewBox={`${-VIEW_HEIGHT / 2} ${-VIEW_HEIGHT / 2} ${VIEW_HEIGHT} ${VIEW_HEIGHT}`}
        style={{ background: SEA_COLORS[themeName] }}
      >
        <g
          transform={`scale(${lngScale} ${latScale}) translate(${-territory.lng} ${-territory.lat})`}
          strokeLinejoin="round"
        >
          <path
            d={territory.neighbours}
            fill={colors.surfaceMuted}
            stroke={colors.surface}
            vectorEffect="non-scaling-stroke"
          />
          <path
            data-testid="territory-outline"
            d={territory.outline}
            fill={LAND_COLORS[themeName]}
            stroke={colors.primary}
            strokeOpacity={0.6}
            vectorEffect="non-scaling-stroke"
          />
        </g>
        <circle {...dot} r={16} fill={colors.signal} fillOpacity={0.22} />
        <circle {...dot} r={8} fill={colors.white} />
        <circle {...dot} data-testid="ground-dot" r={5.5} fill={colors.signal} />
      </svg>
      <XStack
        position="absolute"
        bottom={8}
        left={8}
        paddingHorizontal="$1.5"
        borderRadius="$badge"
        backgroundColor="$surface"
      >
        <Text variant="caption" fontSize={10}>
          {lat.toFixed(4)}, {lng.toFixed(4)}
        </Text>
      </XStack>
    </>
  );
}
