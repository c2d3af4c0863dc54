import { artworkColors as colors, lightTheme } from '@/constants/theme';

// The logo is a three-wheeler seen from the front, in a 100 × 100 box around the origin.

const { accent, canvas } = lightTheme.colors;

function drawThreeWheeler(scale: number, canopyColor: string, bodyColor: string): string {
  return `<g transform="scale(${scale})">
    <mask id="openings" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <path d="M-18-30H18Q23.5-30 24.2-24.5L26-11Q26.4-7.5 22.5-7.5H-22.5Q-26.4-7.5-26-11L-24.2-24.5Q-23.5-30-18-30Z"/>
      <circle cx="-21" cy="13" r="5"/>
      <circle cx="21" cy="13" r="5"/>
      <rect x="-9.5" y="15" width="19" height="36" rx="9.5"/>
    </mask>
    <g mask="url(#openings)">
      <path d="M-35-1L-31.5-28Q-30-41-17-42.5Q0-44.5 17-42.5Q30-41 31.5-28L35-1Z" fill="${canopyColor}"/>
      <path d="M-35.3 2H35.3V17Q35.3 28 24 28H-24Q-35.3 28-35.3 17Z" fill="${bodyColor}"/>
    </g>
    <g fill="${bodyColor}">
      <rect x="-43.5" y="-20" width="6.5" height="12" rx="3.25"/>
      <rect x="37" y="-20" width="6.5" height="12" rx="3.25"/>
      <rect x="-6.5" y="18" width="13" height="27" rx="6.5"/>
      <path d="M-32 31H-21V35.5A5.5 5.5 0 0 1-32 35.5ZM21 31H32V35.5A5.5 5.5 0 0 1 21 35.5Z"/>
    </g>
  </g>`;
}

function drawSquare(size: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
    ${content}
  </svg>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${accent}"/>`;
}

/** Maps each file name in assets/ to its SVG source. */
export const LOGO_DRAWINGS = {
  'icon.png': drawSquare(1024, drawBackground(0) + drawThreeWheeler(0.7, colors.yellow, canvas)),
  // Android's launcher masks can crop everything outside a circle of 61% of the width.
  'adaptive-icon.png': drawSquare(1024, drawThreeWheeler(0.48, colors.yellow, canvas)),
  'splash-icon.png': drawSquare(1024, drawBackground(50) + drawThreeWheeler(0.64, colors.yellow, canvas)),
  // Android uses only the alpha channel of a notification icon.
  'notification-icon.png': drawSquare(96, drawThreeWheeler(1, colors.white, colors.white)),
};
