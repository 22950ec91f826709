import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

const SUGGESTION_KEYS = ['lineSite', 'stoma', 'tubeSite'] as const;

type Props = { onSelect(caption: string): void };

export function CaptionSuggestions({ onSelect }: Props): ReactElement {
  const { t } = useLocalization();
  const captions = SUGGESTION_KEYS.map(key =>
    t(`photos.form.suggestions.${key}`),
  );
  return (
    <ChipRow>
      {captions.map(caption => (
        <Chip key={caption} label={caption} onPress={() => onSelect(caption)} />
      ))}
    </ChipRow>
  );
}
