import type {ReactNode} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';

/** The letter A whose crossbar is an axle between two wheels. */
export function BrandMark({size}: {size: number}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.navy} />
      <Path
        d="M30 74 48 22 66 74"
        fill="none"
        stroke={colors.white}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M18 56H78M18 46V66M78 46V66"
        fill="none"
        stroke={colors.accent}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
