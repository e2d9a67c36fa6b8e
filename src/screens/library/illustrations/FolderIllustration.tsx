import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FIXED_WHITE, LIGHT_PALETTE } from '../../../theme/palette';
import { PaperSheet } from './PaperSheet';

const BACK_COVER_PATH = 'M36 74q0-10 10-10h32l12 12h64q10 0 10 10v66H36z';
const FRONT_COVER_PATH = 'M28 108q-1-11 10-11h124q11 0 10 11l-6 46q-1 10-11 10H45q-10 0-11-10z';

/** An open folder in `color`, with a sheet going into it. */
export function FolderIllustration({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={200} height={200}>
        <Circle cx={100} cy={100} r={98} fill={color} fillOpacity={0.16} />
        <Path d={BACK_COVER_PATH} fill={color} />
        <Path d={BACK_COVER_PATH} fill={LIGHT_PALETTE.primaryLabel} fillOpacity={0.25} />
        <PaperSheet transform="translate(72 28) rotate(8) scale(0.68)" headingColor={color} />
        <Path d={FRONT_COVER_PATH} fill={color} />
        <Path d="M100 119v24M88 131h24" stroke={FIXED_WHITE} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
