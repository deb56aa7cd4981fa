// The acorn as SVG path props in a 200 x 200 view box, in paint order.
const FACE_COLOR = '#2B1D12';
const BLUSH_COLOR = '#E9826F';
const ARM_COLOR = '#C68A4A';
const FOOT_COLOR = '#B87A3C';

const createFill = (d, fill, opacity = 1) => ({ d, fill, opacity });

const createStroke = (d, stroke, strokeWidth) => ({
  d,
  stroke,
  strokeWidth,
  fill: 'none',
  strokeLinecap: 'round',
});

const traceEllipse = (x, y, rx, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

const traceEllipsePair = (x, distance, y, rx, ry) =>
  traceEllipse(x, y, rx, ry) + traceEllipse(x + distance, y, rx, ry);

const BODY = [
  createFill(traceEllipse(100, 192, 44, 6), '#000000', 0.18),
  createFill(traceEllipsePair(80, 40, 186, 13, 7), FOOT_COLOR),
  createFill('M42 92h116c4 50-20 90-58 92-38-2-62-42-58-92z', '#E5B072'),
  createFill('M142 92h16c4 50-20 90-58 92 28-12 46-48 42-92z', '#D69C5A'),
  createStroke('M98 44q-2-14 6-24', '#5E3F24', 8),
  createFill('M104 26c6-20 30-26 50-18-6 22-28 30-50 18z', '#709775'),
  createStroke('M106 25q20-6 36-13', '#415D43', 2.5),
  createFill(
    'M30 90c0-30 30-50 70-50s70 20 70 50c0 8-6 12-14 11-36-5-76-5-112 0-8 1-14-3-14-11z',
    '#7A5231',
  ),
  createStroke(
    'M62 64q7 8 14 0M93 58q7 8 14 0M124 64q7 8 14 0M46 82q7 8 14 0M77 78q7 8 14 0M109 78q7 8 14 0M140 82q7 8 14 0',
    '#9A6C43',
    3.5,
  ),
  createFill(traceEllipsePair(64, 72, 137, 8, 5), BLUSH_COLOR, 0.55),
];

const createEyes = (x, y) => [
  createFill(traceEllipsePair(x, 44, y, 7.5), FACE_COLOR),
  createFill(traceEllipsePair(x + 2.5, 44, y - 3, 2.6), '#FFFFFF'),
];

export const MASCOT_POSES = {
  idle: [
    ...BODY,
    ...createEyes(78, 122),
    createStroke('M90 138q10 10 20 0', FACE_COLOR, 4),
    createStroke('M45 132q-13 7-13 21M155 132q13 7 13 21', ARM_COLOR, 10),
  ],
  thinking: [
    ...BODY,
    ...createEyes(81, 121),
    createStroke('M94 143q7-4 15-1', FACE_COLOR, 4),
    createStroke('M45 132q-13 7-13 21M155 134q2 24-32 22', FOOT_COLOR, 10),
  ],
  celebrating: [
    ...BODY,
    createStroke('M70 124q8-11 16 0M114 124q8-11 16 0', FACE_COLOR, 4.5),
    createFill('M87 134h26q0 18-13 18t-13-18z', FACE_COLOR),
    createFill('M92 148q8-7 16 0q-8 7-16 0z', BLUSH_COLOR),
    createStroke('M46 134q-22-2-28-24M154 134q22-2 28-24', ARM_COLOR, 10),
  ],
};
