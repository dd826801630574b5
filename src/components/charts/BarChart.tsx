import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../AppText';

interface Bar {
  value: number;
  color: string;
}

export interface BarGroup {
  label: string;
  /** Gives the group's values in words. */
  accessibilityLabel: string;
  bars: Bar[];
}

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH = 17;
const BAR_GAP = 3;

interface Scale {
  baselineY: number;
  pointsPerUnit: number;
}

/** Leaves `MIN_BAR_HEIGHT` free at both ends, for a bar that is drawn taller than its value. */
function createScale(groups: readonly BarGroup[]): Scale {
  const values = groups.flatMap((group) => group.bars.map((bar) => bar.value));
  const maxValue = Math.max(1, ...values);
  const minValue = Math.min(0, ...values);
  const pointsPerUnit = (PLOT_HEIGHT - 2 * MIN_BAR_HEIGHT) / (maxValue - minValue);
  return { pointsPerUnit, baselineY: MIN_BAR_HEIGHT + maxValue * pointsPerUnit };
}

function Bars({ bars, scale }: { bars: readonly Bar[]; scale: Scale }): ReactElement {
  return (
    <Svg width={bars.length * (BAR_WIDTH + BAR_GAP) - BAR_GAP} height={PLOT_HEIGHT}>
      {bars.map(({ value, color }, index) => {
        if (value === 0) return null;
        const height = Math.max(MIN_BAR_HEIGHT, Math.abs(value) * scale.pointsPerUnit);
        const x = index * (BAR_WIDTH + BAR_GAP);
        const y = value > 0 ? scale.baselineY - height : scale.baselineY;
        return (
          <Rect key={color} x={x} y={y} width={BAR_WIDTH} height={height} rx={4} fill={color} />
        );
      })}
    </Svg>
  );
}

interface BarChartProps {
  groups: readonly BarGroup[];
  selectedLabel: string | null;
  /** Receives null when the selected group is pressed again. */
  onSelect: (label: string | null) => void;
}

/** Grouped bars on one scale. Negative values extend below the baseline. */
export function BarChart({ groups, selectedLabel, onSelect }: BarChartProps): ReactElement {
  const scale = createScale(groups);
  return (
    <View className="flex-row">
      <View className="absolute inset-x-0 h-px bg-border" style={{ top: scale.baselineY }} />
      {groups.map(({ label, accessibilityLabel, bars }) => {
        const isSelected = label === selectedLabel;
        return (
          <Pressable
            key={label}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onSelect(isSelected ? null : label)}
            className="flex-1 items-center gap-1 active:opacity-60"
          >
            <View className={isSelected || selectedLabel === null ? 'opacity-100' : 'opacity-30'}>
              <Bars bars={bars} scale={scale} />
            </View>
            <AppText
              variant="small"
              tone={isSelected ? 'brand' : 'muted'}
              weight={isSelected ? 'bold' : 'regular'}
              // The labels share a fixed width, and would run together in larger text.
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
