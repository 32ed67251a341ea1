import { SvgXml } from 'react-native-svg';

import { createMarkSvg } from './brandArtwork';

const MARK_SVG = createMarkSvg();

export function BrandMark({ size }: { size: number }) {
  return <SvgXml aria-hidden xml={MARK_SVG} width={size} height={size} />;
}
