import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/layout';
import type { AgendaEvent } from '../../domain/entities/event';
import { useIconScale } from '../../hooks/useIconScale';
import { createThemedStyles } from '../../hooks/useTheme';

export const MARKER_SIZE = 6;

type Props = { kind: AgendaEvent['kind'] };

/** A square for an appointment and a dot for a treatment, so that colour is not the only difference. */
export function KindMarker({ kind }: Props): ReactElement {
  const styles = useStyles();
  const size = MARKER_SIZE * useIconScale();
  return <View style={[{ width: size, height: size }, styles[kind]]} />;
}

const useStyles = createThemedStyles(({ tones }) => ({
  appointment: { backgroundColor: tones.blue.foreground },
  treatment: {
    borderRadius: radii.pill,
    backgroundColor: tones.primary.accent,
  },
}));
