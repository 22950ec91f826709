import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/layout';
import type { AgendaEvent } from '../../domain/entities/event';
import { createThemedStyles } from '../../hooks/useTheme';

type Props = { kind: AgendaEvent['kind'] };

/** A square for an appointment and a dot for a treatment, so that colour is not the only difference. */
export function KindMarker({ kind }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.marker, styles[kind]]} />;
}

const useStyles = createThemedStyles(({ tones }) => ({
  marker: { width: 6, height: 6 },
  appointment: { backgroundColor: tones.blue.foreground },
  treatment: {
    borderRadius: radii.pill,
    backgroundColor: tones.primary.accent,
  },
}));
