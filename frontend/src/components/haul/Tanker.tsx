import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  Rect,
  Text,
} from "react-native-svg";
import { segmentColor } from "@/constants/palette";
import { fonts } from "@/constants/typography";
import { usePalette } from "@/hooks/useTheme";

const WIDTH = 320;
const HEIGHT = 112;
const barrel = { x: 2, y: 2, width: 254, height: 78, rx: 39 };
const wheels = [50, 80, 224, 295];
const LABEL_WIDTH = 76;

interface TankerProps {
  /** The pounds of each share of the load, in order. The nth takes `segmentColor(n)`. */
  shares: readonly number[];
  capacityLbs: number;
}

/** A tanker seen from the side, filling from the rear. */
export function Tanker({ shares, capacityLbs }: TankerProps): ReactElement {
  const colors = usePalette();
  const clipId = `barrel${useId().replace(/\W/g, "")}`;
  const lbsBefore = (index: number): number =>
    shares.slice(0, index).reduce((sum, lbs) => sum + lbs, 0);
  const totalLbs = lbsBefore(shares.length);
  const scale = barrel.width / Math.max(capacityLbs, totalLbs, 1);
  // Rounded down, so that only a full truck says 100%.
  const percent = `${Math.floor((100 * totalLbs) / Math.max(capacityLbs, 1))}%`;
  const emptyWidth = barrel.width - totalLbs * scale;
  const labelOnMilk = emptyWidth < LABEL_WIDTH;
  const labelX =
    barrel.x + barrel.width - (labelOnMilk ? LABEL_WIDTH + 28 : emptyWidth) / 2;

  return (
    <View
      accessible
      role="img"
      aria-label={`Tanker ${percent} full`}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Rect {...barrel} />
          </ClipPath>
        </Defs>
        <Rect {...barrel} fill={colors.well} />
        <G clipPath={`url(#${clipId})`}>
          {shares.map((lbs, index) => (
            <Rect
              key={index}
              x={barrel.x + lbsBefore(index) * scale}
              y={0}
              width={lbs * scale}
              height={barrel.height + 4}
              fill={segmentColor(colors, index)}
              stroke={colors.card}
              strokeWidth={2}
            />
          ))}
        </G>
        <Rect {...barrel} fill="none" stroke={colors.ink} strokeWidth={3} />
        {labelOnMilk && (
          <Rect
            x={labelX - LABEL_WIDTH / 2}
            y={24}
            width={LABEL_WIDTH}
            height={34}
            rx={17}
            fill={colors.card}
          />
        )}
        <Text
          x={labelX}
          y={49}
          textAnchor="middle"
          fontFamily={fonts.heavy}
          fontSize={22}
          fill={colors.ink}
        >
          {percent}
        </Text>
        <Path
          fill={colors.ink}
          fillRule="evenodd"
          d="M20 84h244V27h25q8 0 11 7l10 22q9 3 9 12v22H20zM274 36v20h27l-8-18q-1-2-4-2z"
        />
        {wheels.map((cx) => (
          <Circle
            key={cx}
            cx={cx}
            cy={96}
            r={12.5}
            fill={colors.ink}
            stroke={colors.card}
            strokeWidth={3}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: 400,
    aspectRatio: WIDTH / HEIGHT,
    alignSelf: "center",
  },
});
