import Svg, { Path } from 'react-native-svg';
import { getSvgAttributes } from '../domain/signaturePath';
import { PAPER_COLORS } from '../theme';

export function SignatureDrawing({ svgPath, ...svgProps }) {
  const { viewBox, strokeWidth } = getSvgAttributes(svgPath);
  return (
    <Svg viewBox={viewBox} {...svgProps}>
      <Path
        d={svgPath}
        fill="none"
        stroke={PAPER_COLORS.ink}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
