import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { Skeleton, SkeletonShape } from '../Skeleton';

type Props = { columnCount: number };

/** A title above a row of photos. */
export function PhotoSkeleton({ columnCount }: Props): ReactElement {
  return (
    <Skeleton>
      <SkeletonShape style={styles.title} />
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, index) => (
          <SkeletonShape key={index} style={styles.photo} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  title: { width: '40%', height: 16, marginVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  photo: { flex: 1, aspectRatio: 1, borderRadius: radii.button },
});
