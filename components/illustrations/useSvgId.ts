import { useId } from "react";

/** Returns an id for an SVG definition that is unique to the component instance and valid inside `url(#id)`. */
export function useSvgId(): string {
  return useId().replace(/\W/g, "");
}
