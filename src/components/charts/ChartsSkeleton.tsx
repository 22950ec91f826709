import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { Card } from '../Card';
import { Skeleton, SkeletonShape } from '../Skeleton';
import { PLOT_HEIGHT } from './chartLayout';

const CHIP_FLEX_FACTORS = [4, 5, 3, 3];
const BAR_HEIGHT_RATIOS = [
  0.55, 0.7, 0.62, 0.85, 0.74, 0.5, 0.66, 0.92, 0.78, 0.6, 0.72, 0.82,
];
const TILE_COUNT = 3;

/** Outlines the chips, the range control and the chart card at their loaded sizes. */
export function ChartsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.row}>
        {CHIP_FLEX_FACTORS.map((flex, index) => (
          <SkeletonShape key={index} style={[styles.chip, { flex }]} />
        ))}
      </View>
      <SkeletonShape style={styles.rangeControl} />
      <Card>
        <SkeletonShape style={styles.title} />
        <SkeletonShape style={styles.figure} />
        <SkeletonShape style={styles.caption} />
        <View style={[styles.row, styles.plot]}>
          {BAR_HEIGHT_RATIOS.map((ratio, index) => (
            <SkeletonShape
              key={index}
              style={[styles.bar, { height: ratio * PLOT_HEIGHT }]}
            />
          ))}
        </View>
        <View style={styles.row}>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <SkeletonShape key={index} style={styles.tile} />
          ))}
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  chip: { height: 40 },
  rangeControl: { height: 50 },
  title: { width: '55%', height: 10, marginTop: 4 },
  figure: { width: '38%', height: 28, borderRadius: 8 },
  caption: { width: '45%', height: 10 },
  plot: {
    height: PLOT_HEIGHT,
    marginTop: spacing.xl,
    marginBottom: spacing.lg,
  },
  bar: { flex: 1, borderRadius: 5 },
  tile: { flex: 1, height: 62, borderRadius: radii.button },
});
