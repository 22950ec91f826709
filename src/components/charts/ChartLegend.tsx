import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import type { DayMarker } from '../../domain/charts/dayBar';
import { useIconScale } from '../../hooks/useIconScale';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import {
  BarMark,
  type BarVariant,
  DotMark,
  MarkerMark,
  ReferenceLineMark,
} from './ChartMarks';
import { getFlagColor } from './chartTheme';

const SYMBOL_SIZE = 14;
const VIEW_BOX = `0 0 ${SYMBOL_SIZE} ${SYMBOL_SIZE}`;
const CENTER = { x: SYMBOL_SIZE / 2, y: SYMBOL_SIZE / 2 };
const BAR_FRAME = { x: 3.5, y: 0.5, width: 7, height: 13 };

type LegendSymbol =
  BarVariant | DayMarker | 'limit' | 'flaggedBar' | 'flaggedDot';

export type LegendItem = { symbol: LegendSymbol; label: string };

type SymbolProps = { symbol: LegendSymbol; color: string };

type Props = { items: LegendItem[]; color: string };

function SymbolMark({ symbol, color }: SymbolProps): ReactElement {
  const flagColor = getFlagColor(useTheme());
  switch (symbol) {
    case 'limit':
      return <ReferenceLineMark y={CENTER.y} width={SYMBOL_SIZE} isDashed />;
    case 'skipped':
    case 'notRecorded':
      return <MarkerMark {...CENTER} marker={symbol} />;
    case 'flaggedDot':
      return <DotMark {...CENTER} color={color} radius={3.5} isFlagged />;
    case 'flaggedBar':
      return <BarMark {...BAR_FRAME} color={flagColor} variant="solid" />;
    default:
      return <BarMark {...BAR_FRAME} color={color} variant={symbol} />;
  }
}

export function ChartLegend({ items, color }: Props): ReactElement | null {
  const size = SYMBOL_SIZE * useIconScale();
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {items.map(({ symbol, label }) => (
        <View key={symbol} style={styles.item}>
          <View aria-hidden>
            <Svg width={size} height={size} viewBox={VIEW_BOX}>
              <SymbolMark symbol={symbol} color={color} />
            </Svg>
          </View>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  item: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
});
