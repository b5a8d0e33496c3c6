import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { axisTicks } from '@shiftworth/reports';
import { radius, space, textStyles } from '@shiftworth/theme';
import { Text, useColors } from '../../../ui';
import { Bars, type BarSize } from './Bars';

interface Bar extends BarSize {
  label: string;
  spokenLabel: string;
}

interface Props {
  label: string;
  bars: Bar[];
  selected: number;
  onSelect(index: number): void;
  writeTick(value: number): string;
}

const PLOT_HEIGHT = 144;
const LABELS_HEIGHT = space.xl;
const DRAG_SLOP = 10;
const { lineHeight } = textStyles.tiny;

// The axes have no room to grow. The reading above the chart does.
const AXIS_TEXT = {
  variant: 'tiny',
  maxFontSizeMultiplier: 1,
  numberOfLines: 1,
} as const;

export function BarChart({
  label,
  bars,
  selected,
  onSelect,
  writeTick,
}: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const wasDragged = useRef(false);
  const ticks = axisTicks(Math.max(...bars.map(({ value }) => value)));
  const columnWidth = width / bars.length;

  // Only a sideways drag reads the chart. Any other scrolls the page.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onBegin(() => {
      wasDragged.current = false;
    })
    .onStart(() => {
      wasDragged.current = true;
    })
    .onUpdate(({ x }) =>
      onSelect(
        Math.min(Math.max(Math.floor(x / columnWidth), 0), bars.length - 1),
      ),
    );

  // The end of a drag must not count as a press on the bar where it began.
  function press(index: number) {
    if (!wasDragged.current) {
      onSelect(index);
    }
    wasDragged.current = false;
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(tick => (
          <Text key={tick} {...AXIS_TEXT} color="muted">
            {writeTick(tick)}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.plot}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <View
            style={[
              styles.highlight,
              {
                left: selected * columnWidth,
                width: columnWidth,
                backgroundColor: colors.accentTint,
              },
            ]}
          />
          <Bars bars={bars} ticks={ticks} height={PLOT_HEIGHT} />
          <Columns
            label={label}
            bars={bars}
            selected={selected}
            onSelect={press}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

/** Lies over the drawing, so that a finger or a screen reader can reach each bar. */
function Columns({
  label,
  bars,
  selected,
  onSelect,
}: Omit<Props, 'writeTick'>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.columns]}
    >
      {bars.map((bar, index) => (
        <Pressable
          key={bar.label}
          role="radio"
          aria-label={bar.spokenLabel}
          aria-checked={index === selected}
          onPress={() => onSelect(index)}
          style={styles.column}
        >
          <Text
            {...AXIS_TEXT}
            color={index === selected ? 'accent' : 'muted'}
            centered
          >
            {bar.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: space.sm,
    marginLeft: -space.sm,
    marginRight: -space.xs,
  },
  axis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    minWidth: space.xl,
    height: PLOT_HEIGHT + lineHeight,
    marginTop: -lineHeight / 2,
  },
  plot: { flex: 1, height: PLOT_HEIGHT + LABELS_HEIGHT },
  highlight: {
    position: 'absolute',
    top: -space.xs,
    bottom: 0,
    borderRadius: radius.sm,
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end', paddingBottom: space.xs },
});
