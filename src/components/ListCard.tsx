import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { DividedList } from './DividedList';

type Props = { children: ReactNode };

export function ListCard({ children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
