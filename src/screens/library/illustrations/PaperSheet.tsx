import type { ReactElement, ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { FIXED_WHITE, LIGHT_PALETTE } from '../../../theme/palette';

interface PaperSheetProps {
  transform: string;
  headingColor: string;
  /** Marks on the sheet, in its 120 by 156 coordinate space. */
  children?: ReactNode;
}

/** A blank worksheet, as a child of an illustration's Svg. Paper is white in both appearances. */
export function PaperSheet({ transform, headingColor, children }: PaperSheetProps): ReactElement {
  return (
    <G transform={transform} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Rect
        x={-2}
        y={1}
        width={124}
        height={160}
        rx={12}
        fill={LIGHT_PALETTE.primaryLabel}
        fillOpacity={0.07}
      />
      <Rect width={120} height={156} rx={10} fill={FIXED_WHITE} />
      {children}
      <Path d="M18 22h46" stroke={headingColor} strokeWidth={7} />
      <Path
        d="M17 42h86M17 54h68M17 82h26M17 106h36M37 133h14M72 133h22"
        stroke={LIGHT_PALETTE.primaryLabel}
        strokeOpacity={0.18}
        strokeWidth={4.5}
      />
      <Path
        d="M52 87h52M62 111h42M16 127h12v12H16z"
        stroke={LIGHT_PALETTE.controlOutline}
        strokeWidth={1.25}
      />
    </G>
  );
}
