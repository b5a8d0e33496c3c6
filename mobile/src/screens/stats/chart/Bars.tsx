import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { space } from '@shiftworth/theme';
import { useColors } from '../../../ui';

export interface BarSize {
  value: number;
  /** The part of the value that is overtime. */
  overtime: number;
}

interface Props {
  bars: BarSize[];
  /** The values of the grid lines, from 0 up. */
  ticks: number[];
  height: number;
}

const BAR_SHARE = 0.56;
const LINE_WIDTH = 1;

/** The drawing alone. It fills the width, an equal column for each bar. */
export function Bars({ bars, ticks, height }: Props) {
  const colors = useColors();
  const lengthOf = (value: number) =>
    (value / Math.max(...ticks)) * (height - LINE_WIDTH);
  const yOf = (value: number) => height - LINE_WIDTH / 2 - lengthOf(value);
  const across = (columns: number) => `${(columns / bars.length) * 100}%`;
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {ticks.map(tick => (
          <Line
            key={tick}
            x1="0"
            x2="100%"
            y1={yOf(tick)}
            y2={yOf(tick)}
            stroke={tick === 0 ? colors.outline : colors.border}
            strokeWidth={LINE_WIDTH}
          />
        ))}
        {bars.map(({ value, overtime }, index) => {
          const regular = Math.max(0, value - overtime);
          const column = {
            x: across(index + (1 - BAR_SHARE) / 2),
            width: across(BAR_SHARE),
            rx: space.xs,
          };
          return (
            <G key={index}>
              <Rect
                {...column}
                y={yOf(regular)}
                height={lengthOf(regular)}
                fill={colors.accent}
              />
              <Rect
                {...column}
                y={yOf(value)}
                height={lengthOf(overtime)}
                fill={colors.success}
                stroke={colors.surface}
                strokeWidth={LINE_WIDTH}
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
