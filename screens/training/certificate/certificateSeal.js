import { colors } from "../../../theme/colors.js";

const SCALLOP_COUNT = 18;

const scallops = Array.from(
  { length: SCALLOP_COUNT },
  (_, index) =>
    `<circle cx="50" cy="9" r="7" transform="rotate(${(360 / SCALLOP_COUNT) * index} 50 40)"/>`,
);

/** A rosette with two ribbons, for both the screen and the printed certificate. */
export const SEAL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <path d="M34 60 22 92l14-4 8 11 10-34z" fill="${colors.primaryDark}"/>
  <path d="M66 60 78 92l-14-4-8 11-10-34z" fill="${colors.primary}"/>
  <g fill="${colors.accent}">${scallops.join("")}<circle cx="50" cy="40" r="32"/></g>
  <circle cx="50" cy="40" r="28" fill="${colors.card}"/>
  <circle cx="50" cy="40" r="24" fill="none" stroke="${colors.primaryMuted}" stroke-width="0.8"/>
  <path d="m50 24 4.9 10.3 11.3 1.4-8.3 7.9L60 54.8l-10-5.5-10 5.5 2.1-11.2-8.3-7.9 11.3-1.4z" fill="${colors.primary}" stroke="${colors.primary}" stroke-width="2" stroke-linejoin="round"/>
</svg>`;
