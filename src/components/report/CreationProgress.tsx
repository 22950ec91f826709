import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

type Props = { fraction: number };

export function CreationProgress({ fraction }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      <AppText variant="bodyStrong">{t('report.creating')}</AppText>
      <ProgressBar
        fraction={fraction}
        accessibilityLabel={t('report.creating')}
      />
    </Card>
  );
}
