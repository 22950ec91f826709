import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Skeleton, SkeletonShape } from './Skeleton';

type Props = { rowCount?: number };

/** The skeleton of a list. */
export function LoadingSkeleton({ rowCount = 4 }: Props): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonShape style={styles.circle} />
          <View style={styles.lines}>
            <SkeletonShape style={styles.shortLine} />
            <SkeletonShape style={styles.longLine} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 8 },
  circle: { width: 38, height: 38 },
  shortLine: { width: '35%', height: 10 },
  longLine: { width: '65%', height: 12 },
});
