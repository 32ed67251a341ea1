/**
 * The mark's shapes, from the top: the sky, the offing, and a wave that breaks at the shore.
 * They fill a 100-unit box, and a circle clips them to an O. The colours, listed from top to
 * bottom, come from the wave height scale.
 */
const SHAPES = [
  { path: 'M0 0H100V40H0Z', colors: ['#E24C6C', '#F2704E', '#F9AE55', '#EFE27C'] },
  {
    path: 'M0 44H100V68C90 78 72 81 66 73.5C62.5 69 66 63 76.5 65.5C73 51 55 46 40 54.5C27 62 18 72 0 70Z',
    colors: ['#1BAFC4', '#1678BC'],
  },
  {
    path: 'M0 74C19 76 29.5 65.2 42 58C52 52.3 64 54 69.5 60.7C60.5 61.5 57.5 69.5 62.8 76C70.5 85.5 89 82.5 100 73.5V100H0Z',
    colors: ['#8ADB9C', '#41C9B4', '#1BAFC4'],
  },
];

function createGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

/** Returns the Offing mark as an SVG document. `solidColor` replaces the gradients. */
export function createMarkSvg(solidColor?: string): string {
  const gradients = SHAPES.map(({ colors }, index) => createGradient(`mark${index}`, colors));
  const paths = SHAPES.map(
    ({ path }, index) => `<path d="${path}" fill="${solidColor ?? `url(#mark${index})`}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <defs>${gradients.join('')}<clipPath id="markCircle"><circle cx="50" cy="50" r="50"/></clipPath></defs>
    <g clip-path="url(#markCircle)">${paths.join('')}</g>
  </svg>`;
}
