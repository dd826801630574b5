import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Cents, formatCents, formatCompactCents, sumCents } from '../../../domain/money/cents';
import { AppText } from '../AppText';
import { LegendSwatch } from './LegendSwatch';

interface DonutSlice {
  label: string;
  /** A negative amount appears in the legend and the total, but has no arc. */
  amountCents: Cents;
  color: string;
}

/** With less room than this, the legend wraps below the chart. */
const MIN_LEGEND_WIDTH = 170;
const RADIUS = 62;
const DIAMETER = RADIUS * 2;
const RING_WIDTH = 18;

const layOutSlices = pie<DonutSlice>()
  .value((slice) => slice.amountCents)
  .sort(null)
  .padAngle(0.05);

const buildArcPath = arc<PieArcDatum<DonutSlice>>()
  .innerRadius(RADIUS - RING_WIDTH)
  .outerRadius(RADIUS)
  .cornerRadius(3);

function LegendRow({ label, amountCents, color }: DonutSlice): ReactElement {
  return (
    <View accessible role="listitem" className="flex-row items-center gap-2">
      <LegendSwatch color={color} />
      <AppText variant="caption" tone="foreground" weight="medium" className="flex-1">
        {label}
      </AppText>
      <AppText variant="label">{formatCents(amountCents)}</AppText>
    </View>
  );
}

/** A ring around the total, with a legend that gives each amount in text. */
export function DonutChart({ slices }: { slices: readonly DonutSlice[] }): ReactElement {
  const arcs = layOutSlices(slices.filter((slice) => slice.amountCents > 0));
  const { fontScale } = useWindowDimensions();
  const total = formatCompactCents(sumCents(slices.map((slice) => slice.amountCents)));

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <View accessible role="img" aria-label={`${total} in total`}>
        <Svg
          width={DIAMETER}
          height={DIAMETER}
          viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`}
        >
          {arcs.map((sliceArc) => (
            <Path
              key={sliceArc.data.label}
              d={buildArcPath(sliceArc) ?? undefined}
              fill={sliceArc.data.color}
            />
          ))}
        </Svg>
        <View className="absolute inset-0 items-center justify-center px-5">
          <AppText variant="amount" weight="heavy" numberOfLines={1} adjustsFontSizeToFit>
            {total}
          </AppText>
        </View>
      </View>
      <View
        role="list"
        className="shrink grow gap-1.5"
        style={{ flexBasis: MIN_LEGEND_WIDTH * fontScale }}
      >
        {slices.map((slice) => (
          <LegendRow key={slice.label} {...slice} />
        ))}
      </View>
    </View>
  );
}
