import type * as Yandex from "@yandex/ymaps3-types";

type StandInOptions = { readyState: "resolved" | "rejected" | "pending" };

/** Defines the global `ymaps3`. It runs in the page, so it can use nothing from this module. */
function installStandIn({ readyState }: StandInOptions) {
  const PIXELS_PER_DEGREE = 3000;

  class YMapDefaultSchemeLayer {}
  class YMapDefaultFeaturesLayer {}

  class YMapMarker {
    props: Yandex.YMapMarkerProps;
    element: HTMLElement | undefined;

    constructor(...[props, element]: ConstructorParameters<typeof Yandex.YMapMarker>) {
      this.props = props;
      this.element = element;
    }
  }

  class YMap {
    container: HTMLElement;
    center: Yandex.LngLat;

    constructor(...[container, { location }]: ConstructorParameters<typeof Yandex.YMap>) {
      if (!("center" in location)) throw new Error("The stand-in requires location.center");
      const [lng, lat] = location.center;
      Object.assign(container.dataset, { lng, lat });
      container.style.position = "relative";
      this.container = container;
      this.center = location.center;
    }

    addChild(child: unknown) {
      const { dataset } = this.container;
      if (child instanceof YMapMarker) this.drawMarker(child);
      if (child instanceof YMapDefaultSchemeLayer) dataset.hasSchemeLayer = "true";
      if (child instanceof YMapDefaultFeaturesLayer) dataset.hasFeaturesLayer = "true";
      return this;
    }

    /** Puts the top left corner of the marker's element at its coordinates. */
    drawMarker({ props: { coordinates }, element }: YMapMarker) {
      if (!element || !this.container.dataset.hasFeaturesLayer) return;
      const anchor = document.createElement("div");
      Object.assign(anchor.style, {
        position: "absolute",
        left: `calc(50% + ${(coordinates[0] - this.center[0]) * PIXELS_PER_DEGREE}px)`,
        top: `calc(50% + ${(this.center[1] - coordinates[1]) * PIXELS_PER_DEGREE}px)`,
      });
      anchor.append(element);
      this.container.append(anchor);
    }
  }

  const loading = new Promise<void>((resolve, reject) => {
    if (readyState === "resolved") setTimeout(resolve);
    if (readyState === "rejected") setTimeout(() => reject(new Error("Module request failed")));
  });
  const api: Pick<typeof Yandex, "ready"> = {
    // The classes exist only once `ready` has resolved.
    ready: loading.then(() => {
      Object.assign(api, { YMap, YMapMarker, YMapDefaultSchemeLayer, YMapDefaultFeaturesLayer });
    }),
  };
  Object.assign(window, { ymaps3: api });
}

/** Returns a script that stands in for the Yandex Maps v3 API, following its published types. */
export function buildYandexStandIn(options: StandInOptions) {
  return `(${installStandIn})(${JSON.stringify(options)});`;
}
