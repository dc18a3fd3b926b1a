import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

const GROUND_Y = 150;
const STRIPE_INDEXES = [0, 1, 2, 3, 4];

interface ShopfrontProps {
  x: number;
  height: number;
  wallColor: string;
  awningColor: string;
}

function Shopfront({ x, height, wallColor, awningColor }: ShopfrontProps): ReactNode {
  return (
    <G transform={`translate(${x} ${GROUND_Y})`}>
      <Rect x={3} y={-height} width={64} height={height} fill={wallColor} />
      <Rect y={-height - 4} width={70} height={6} rx={3} fill={colors.maroon} />
      {[12, 29, 46].map((windowX) => (
        <Rect
          key={windowX}
          x={windowX}
          y={9 - height}
          width={12}
          height={height - 66}
          rx={3}
          fill={colors.white}
        />
      ))}
      <Rect x={11} y={-27} width={26} height={19} rx={3} fill={colors.white} />
      <Path d="M43 0v-24a3 3 0 0 1 3-3h10a3 3 0 0 1 3 3v24z" fill={colors.maroon} />
      {STRIPE_INDEXES.map((index) => (
        <Path
          key={index}
          d={`M${index * 14}-51h14v12a7 7 0 0 1-14 0z`}
          fill={index % 2 === 0 ? awningColor : colors.white}
        />
      ))}
    </G>
  );
}

function Tree({ x, radius }: { x: number; radius: number }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={GROUND_Y - 14 - radius} r={radius} fill={colors.success} opacity={0.7} />
      <Rect x={x - 1.5} y={GROUND_Y - 26} width={3} height={26} rx={1.5} fill={colors.maroon} />
    </>
  );
}

export function StreetIllustration({ height }: { height: number }): ReactNode {
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 320 156">
      <Path d="M20 150a140 140 0 0 1 280 0z" fill={colors.brandSoft} />
      <Circle cx={252} cy={44} r={14} fill={colors.starFill} />
      <Tree x={33} radius={15} />
      <Tree x={286} radius={12} />
      <Shopfront x={53} height={76} wallColor={colors.panelOutline} awningColor={colors.maroon} />
      <Shopfront x={125} height={86} wallColor={colors.pink} awningColor={colors.brand} />
      <Shopfront x={197} height={78} wallColor={colors.infoSoft} awningColor={colors.brandDark} />
      <Path d="M160 54c-12-12-19-21-19-31a19 19 0 0 1 38 0c0 10-7 19-19 31z" fill={colors.brand} />
      <Circle cx={160} cy={23} r={7} fill={colors.white} />
      <Rect x={8} y={GROUND_Y} width={304} height={4} rx={2} fill={colors.maroon} />
    </Svg>
  );
}
