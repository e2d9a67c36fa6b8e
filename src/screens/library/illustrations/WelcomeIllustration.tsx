import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AppMark } from '../../../components/AppMark';
import { INK_COLORS } from '../../../domain/content/inkColors';
import { FOLDER_COLORS, LIGHT_PALETTE } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { PaperSheet } from './PaperSheet';

const PENCIL_COLORS = {
  barrel: '#FFB01F',
  facet: '#FFD23E',
  wood: '#FFE3BF',
  eraser: '#FF8078',
  ferrule: '#C6C6C8',
};

/** A stack of worksheets, the top one answered, with the lark reading it aloud. */
export function WelcomeIllustration(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={272} height={232}>
        <Circle cx={132} cy={118} r={112} fill={palette.surfaceTinted} />
        <PaperSheet
          transform="translate(26 72) rotate(-15) scale(0.88)"
          headingColor={FOLDER_COLORS.orange}
        />
        <PaperSheet
          transform="translate(130 50) rotate(12) scale(0.88)"
          headingColor={FOLDER_COLORS.purple}
        />
        <PaperSheet transform="translate(62 36) rotate(-3) scale(1.1)" headingColor={LIGHT_PALETTE.tint}>
          <Path d="M19 54h42" stroke={INK_COLORS.yellow} strokeOpacity={0.6} strokeWidth={11} />
          <Path d="M58 80h20M85 80h12M68 104h20" stroke={INK_COLORS.blue} strokeWidth={4.5} />
          <Path d="M95 97v11" stroke={INK_COLORS.blue} strokeWidth={1.5} />
          <Path d="m18 131 5 5 9-12" stroke={INK_COLORS.green} strokeWidth={3} />
          <Path
            d="M88 123c-14-2-26 3-26 11s14 10 25 9 18-5 17-11-12-10-27-7"
            stroke={INK_COLORS.red}
            strokeWidth={2}
          />
        </PaperSheet>
        <G transform="translate(192 194) rotate(-48)">
          <Path d="M0 0 18-7v14z" fill={PENCIL_COLORS.wood} />
          <Path d="M0 0 7-2.7v5.4z" fill={INK_COLORS.red} />
          <Rect x={62} y={-7} width={20} height={14} rx={4} fill={PENCIL_COLORS.eraser} />
          <Rect x={18} y={-7} width={50} height={14} fill={PENCIL_COLORS.barrel} />
          <Rect x={18} y={-7} width={50} height={7} fill={PENCIL_COLORS.facet} />
          <Rect x={66} y={-7} width={6} height={14} fill={PENCIL_COLORS.ferrule} />
        </G>
        <Path
          d="M238 38c4 6 3 14-2 19M249 31c8 11 6 25-4 35"
          fill="none"
          stroke={palette.tint}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path d="M34 24q2 10 12 12-10 2-12 12-2-10-12-12 10-2 12-12z" fill={PENCIL_COLORS.barrel} />
        <Circle cx={16} cy={176} r={4} fill={palette.tint} />
      </Svg>
      <View style={styles.mark}>
        <AppMark size={68} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', left: 158, top: 10, transform: [{ rotate: '7deg' }] },
});
