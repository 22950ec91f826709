import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { PLOT_HEIGHT, scaleToPlot } from './chartLayout';
import { ReferenceLineMark } from './ChartMarks';
import type { ValueAxis } from './valueAxis';

/** Keeps a line on the plot's top or bottom edge from being clipped. */
const MARGIN = 2;

type Props = {
  axis: ValueAxis;
  width: number;
  /** Targets or bounds. Those outside the axis are not drawn. */
  limits: number[];
};

/** Draws over the plot, because chart-kit's bar chart has no reference lines. */
export function ReferenceLines({ axis, width, limits }: Props): ReactElement {
  const [min, max] = axis.domain;
  const height = PLOT_HEIGHT + 2 * MARGIN;

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 ${-MARGIN} ${width} ${height}`}
      >
        {min < 0 && max >= 0 && (
          <ReferenceLineMark
            testID="zero-line"
            y={scaleToPlot(0, axis)}
            width={width}
          />
        )}
        {[...new Set(limits)]
          .filter(limit => limit >= min && limit <= max)
          .map(limit => (
            <ReferenceLineMark
              key={limit}
              testID="limit-line"
              y={scaleToPlot(limit, axis)}
              width={width}
              isDashed
            />
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, top: -MARGIN },
});
