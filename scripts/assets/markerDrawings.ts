import { artworkColors as colors, lightTheme } from '@/constants/theme';
import type { MapMarkerKind } from '@/types/map';

function drawMarker(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="${-width / 2} ${-height / 2} ${width} ${height}">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="0.5" stdDeviation="1.1" flood-color="${colors.ink}" flood-opacity="0.45"/>
    </filter>
    ${content}
  </svg>`;
}

/** The tip lies at 90% of the height, which is the anchor in constants/mapMarkers.ts. */
function drawPin(color: string, cornerRadius: number): string {
  return drawMarker(
    32,
    40,
    `<g filter="url(#shadow)">
      <rect x="-1.75" width="3.5" height="16.5" rx="1.75" fill="${color}" stroke="${colors.white}"/>
      <rect x="-10" y="-16.5" width="20" height="20" rx="${cornerRadius}" fill="${color}"
        stroke="${colors.white}" stroke-width="2.5"/>
      <circle cy="-6.5" r="3.2" fill="${colors.white}"/>
    </g>`,
  );
}

/** `content` is a top view that faces north. */
function drawVehicle(content: string): string {
  return drawMarker(48, 48, `<g filter="url(#shadow)" stroke-linecap="round">${content}</g>`);
}

const BIKE = `
  <rect x="-2" y="-20" width="4" height="40" rx="2" fill="${colors.tyre}" stroke="${colors.steel}" stroke-width="0.5"/>
  <path d="M0-16.5Q4.5-15 4.5-9L5 8Q4.5 16 0 17Q-4.5 16-5 8L-4.5-9Q-4.5-15 0-16.5Z" fill="${colors.orange}"/>
  <path d="M-1.5-14.5H1.5" stroke="${colors.headlight}" stroke-width="1.8"/>
  <rect x="-3" y="2" width="6" height="12" rx="3" fill="${colors.ink}"/>
  <path d="M-9-9Q0-12.5 9-9" fill="none" stroke="${colors.steel}" stroke-width="2"/>
  <path d="M-7.5-8.5L-6.5 1Q0 7 6.5 1L7.5-8.5" fill="none" stroke="${colors.tintedGlass}" stroke-width="3.4" stroke-linejoin="round"/>
  <ellipse cy="1.5" rx="7.5" ry="4.5" fill="${colors.tintedGlass}"/>
  <circle cy="-1.5" r="4.8" fill="${colors.white}"/>
  <path d="M-3.2-4.3Q0-7 3.2-4.3" fill="none" stroke="${colors.ink}" stroke-width="1.7"/>
  <path d="M0-3V2.5" stroke="${colors.orange}" stroke-width="1.6"/>`;

const AUTO = `
  <rect x="-2" y="-20" width="4" height="8" rx="2" fill="${colors.tyre}"/>
  <rect x="-12.5" y="6" width="25" height="8" rx="1.5" fill="${colors.tyre}"/>
  <path d="M-11-10H11" stroke="${colors.graphite}" stroke-width="2"/>
  <path d="M0-17.5Q7-17.5 8.5-11L11 2V14Q11 18 7 18H-7Q-11 18-11 14V2L-8.5-11Q-7-17.5 0-17.5Z" fill="${colors.green}"/>
  <path d="M-6-12.5Q0-15 6-12.5L7-7H-7Z" fill="${colors.glass}"/>
  <path d="M-7-8.5Q0-11 7-8.5L9.3 2V12Q9.3 15 6 15H-6Q-9.3 15-9.3 12V2Z" fill="${colors.yellow}"/>
  <path d="M-6-2.5H6M-7 3.5H7M-7 9.5H7" stroke="${colors.yellowShade}" stroke-width="1.1"/>`;

const CAB = `
  <path d="M-11-6H11" stroke="${colors.graphite}" stroke-width="2.2"/>
  <path d="M0-20Q9.3-20 9.3-12V14Q9.3 20 0 20Q-9.3 20-9.3 14V-12Q-9.3-20 0-20Z"
    fill="${colors.white}" stroke="${colors.steel}" stroke-width="0.6"/>
  <path d="M-7.5-8.5Q0-12.5 7.5-8.5V12.5Q0 16.5-7.5 12.5Z" fill="${colors.tintedGlass}"/>
  <path d="M-8-9L-5-3M8-9L5-3M-8 13L-5 9M8 13L5 9" stroke="${colors.white}" stroke-width="1.1"/>
  <rect x="-5.8" y="-4.2" width="11.6" height="14" rx="2.2" fill="${colors.white}"/>
  <rect x="-4" y="0.5" width="8" height="3.6" rx="1.2" fill="${colors.yellowShade}"/>
  <path d="M-7.2-16.3L-4.8-18M7.2-16.3L4.8-18" stroke="${colors.yellow}" stroke-width="1.7"/>
  <path d="M-7.2 17.3L-4.5 18.5M7.2 17.3L4.5 18.5" stroke="${colors.red}" stroke-width="1.4"/>`;

const OWN_POSITION = `
  <circle r="22" fill="${colors.blue}" opacity="0.16"/>
  <circle r="7.5" fill="${colors.blue}" stroke="${colors.white}" stroke-width="3" filter="url(#shadow)"/>`;

export const MARKER_DRAWINGS: Record<MapMarkerKind, string> = {
  pickup: drawPin(lightTheme.colors.success, 10),
  drop: drawPin(lightTheme.mapColors.route, 5),
  ownPosition: drawMarker(48, 48, OWN_POSITION),
  bike: drawVehicle(BIKE),
  auto: drawVehicle(AUTO),
  cab: drawVehicle(CAB),
};
