import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { STANDARD_TEMPLATE } from '../domain/template';
import { PAPER_COLORS } from '../theme';

/** A small drawn page in a template's accent colour. */
export const PageThumbnail = memo(function PageThumbnail({
  accentColor,
  isSigned,
}) {
  return (
    <View aria-hidden>
      <Svg width={40} height={54} viewBox="0 0 40 54">
        <Rect
          x={0.5}
          y={0.5}
          width={39}
          height={53}
          rx={4}
          fill={PAPER_COLORS.page}
          stroke={PAPER_COLORS.divider}
        />
        <Path
          d="M4.5 .5h31a4 4 0 0 1 4 4V11H.5V4.5a4 4 0 0 1 4-4z"
          fill={accentColor ?? STANDARD_TEMPLATE.accentColor}
        />
        <Path
          d="M7 18h26M7 24h15M7 30h21"
          stroke={PAPER_COLORS.divider}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {isSigned && (
          <Path
            d="M12 46c2-5 3-8 4-8s-.5 8 1 8s2.5-5 3.5-5s0 4 1.5 4s2-3 3-3s1 2 3 2l5-1.5"
            fill="none"
            stroke={PAPER_COLORS.ink}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
});
