import { formatNumber, formatReading } from "@milkshed/domain/format";
import type { ChartRow } from "@milkshed/domain/records/masters";
import type { StickUnit } from "@milkshed/domain/units";
import { Fragment, useState, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Line, Polygon, Polyline, Text } from "react-native-svg";
import { fonts } from "@/constants/typography";
import { usePalette } from "@/hooks/useTheme";
import { poundsRange, readingRange } from "./chartWords";

interface ChartPlotProps {
  rows: readonly ChartRow[];
  /** Drawn dashed, on the same axes. */
  compared?: readonly ChartRow[];
  stickUnit: StickUnit;
  height?: number;
}

const inset = { top: 10, right: 26, bottom: 22, left: 52 };

/** Round numbers from zero to just past the highest value. */
function ticksUpTo(highest: number): number[] {
  const rough = (highest || 1) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    power * ([1, 2, 2.5, 5].find((times) => times * power >= rough) ?? 10);
  return Array.from(
    { length: Math.ceil(highest / step) + 1 },
    (_tick, index) => index * step,
  );
}

/** Pounds against the stick reading. A slip in a chart shows as a kink in the line. */
export function ChartPlot({
  rows,
  compared = [],
  stickUnit,
  height = 170,
}: ChartPlotProps): ReactElement {
  const colors = usePalette();
  const [width, setWidth] = useState(0);
  const tops = [rows.at(-1), compared.at(-1)];
  const across = ticksUpTo(Math.max(...tops.map((row) => row?.reading ?? 0)));
  const up = ticksUpTo(Math.max(...tops.map((row) => row?.lbs ?? 0)));

  const floor = height - inset.bottom;
  const x = (reading: number): number =>
    inset.left +
    (reading / (across.at(-1) || 1)) * (width - inset.left - inset.right);
  const y = (lbs: number): number =>
    floor - (lbs / (up.at(-1) || 1)) * (floor - inset.top);
  const pointsOf = (chart: readonly ChartRow[]): string =>
    chart
      .map(
        ({ reading, lbs }) => `${x(reading).toFixed(1)},${y(lbs).toFixed(1)}`,
      )
      .join(" ");
  const base = [rows.at(-1), rows[0]].map((row) => ({
    reading: row?.reading ?? 0,
    lbs: 0,
  }));

  return (
    <View
      role="img"
      aria-label={`Chart of ${poundsRange(rows)} over readings ${readingRange(rows, stickUnit)}`}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && rows.length > 0 && (
        <Svg width={width} height={height}>
          <Polygon
            points={pointsOf([...rows, ...base])}
            fill={colors.brand}
            fillOpacity={0.22}
          />
          <G fill={colors.soft} fontFamily={fonts.regular} fontSize={12}>
            {up.map((lbs) => (
              <Fragment key={lbs}>
                <Line
                  x1={inset.left}
                  x2={width - inset.right}
                  y1={y(lbs)}
                  y2={y(lbs)}
                  stroke={colors.line}
                />
                <Text x={inset.left - 6} y={y(lbs) + 4} textAnchor="end">
                  {lbs === 0 ? "0 lbs" : formatNumber(lbs)}
                </Text>
              </Fragment>
            ))}
            {across.slice(1).map((reading) => (
              <Text
                key={reading}
                x={x(reading)}
                y={height - 4}
                textAnchor="middle"
              >
                {formatReading(reading, stickUnit)}
              </Text>
            ))}
          </G>
          <Polyline
            points={pointsOf(rows)}
            fill="none"
            stroke={colors.link}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {compared.length > 0 && (
            <Polyline
              points={pointsOf(compared)}
              fill="none"
              stroke={colors.info}
              strokeWidth={2}
              strokeDasharray="6 5"
            />
          )}
        </Svg>
      )}
    </View>
  );
}
