import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { addDays, countDaysBetween, type Day, formatDay } from '../../../domain/calendar/days';
import { type Cents, formatCompactCents } from '../../../domain/money/cents';
import { type GoalProjection, MAX_PROJECTION_DAYS } from '../../../domain/savings/projection';
import { useAppearance } from '../../context/AppearanceContext';
import { AppText } from '../AppText';
import { LegendItem } from '../charts/LegendItem';

const PLOT_HEIGHT = 120;
const MARKER_RADIUS = 6;
/** The axis uses the shortest of these that fits, so the line moves with the slider. */
const AXIS_DAY_COUNTS = [91, 182, 365, 730];

interface Vertex {
  x: number;
  y: number;
}

function formatVertices(vertices: readonly Vertex[]): string {
  return vertices.map(({ x, y }) => `${x},${y}`).join(' ');
}

interface ProjectionChartProps {
  projection: GoalProjection;
  targetCents: Cents;
  today: Day;
}

/** The kid's own savings over time, with interest and match stacked on top, up to the target. */
export function ProjectionChart({
  projection: { points, reachedPoint },
  targetCents,
  today,
}: ProjectionChartProps): ReactElement {
  const { colors } = useAppearance();
  const [width, setWidth] = useState(0);
  const dayCount = reachedPoint ? countDaysBetween(today, reachedPoint.day) : MAX_PROJECTION_DAYS;
  const axisDayCount = AXIS_DAY_COUNTS.find((count) => count >= dayCount) ?? MAX_PROJECTION_DAYS;

  function getVertex(day: Day, amountCents: Cents): Vertex {
    const progress = Math.min(1, amountCents / targetCents);
    return {
      x: (countDaysBetween(today, day) / axisDayCount) * (width - MARKER_RADIUS),
      y: PLOT_HEIGHT - progress * (PLOT_HEIGHT - MARKER_RADIUS),
    };
  }

  const savedLine = points.map((point) => getVertex(point.day, point.savedCents));
  const totalLine = points.map((point) =>
    getVertex(point.day, point.savedCents + point.earnedCents),
  );
  const baseline = [getVertex(points.at(-1)?.day ?? today, 0), getVertex(today, 0)];
  const marker = reachedPoint && getVertex(reachedPoint.day, targetCents);

  return (
    <View aria-hidden className="gap-1 px-1">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <AppText variant="small" weight="bold" className="grow">
          Goal {formatCompactCents(targetCents)}
        </AppText>
        <LegendItem color={colors.saving} label="Saved" />
        {points.some((point) => point.earnedCents > 0) && (
          <LegendItem color={colors.success} label="Boosts" />
        )}
      </View>
      <View
        className="border-b border-border"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={PLOT_HEIGHT}>
          <Line
            x1={0}
            x2={width}
            y1={MARKER_RADIUS}
            y2={MARKER_RADIUS}
            stroke={colors.outline}
            strokeDasharray="4 4"
          />
          <Polygon
            points={formatVertices([...savedLine, ...baseline])}
            fill={colors.saving}
            fillOpacity={0.3}
          />
          <Polygon
            points={formatVertices([...totalLine, ...[...savedLine].reverse()])}
            fill={colors.success}
            fillOpacity={0.55}
          />
          <Polyline
            points={formatVertices(totalLine)}
            fill="none"
            stroke={colors.foreground}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {marker && (
            <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.foreground} />
          )}
        </Svg>
      </View>
      <View className="flex-row justify-between">
        <AppText variant="small">Today</AppText>
        <AppText variant="small">{formatDay(addDays(today, axisDayCount), 'MMM YYYY')}</AppText>
      </View>
    </View>
  );
}
