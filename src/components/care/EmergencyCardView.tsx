import type { ReactElement } from 'react';
import {
  type Appearance,
  CATEGORY_APPEARANCE,
} from '../../constants/appearance';
import { useLocalization } from '../../hooks/useLocalization';
import type {
  EmergencyCardText,
  EmergencySectionKey,
} from '../../i18n/text/emergencyCardText';
import { AppText } from '../AppText';
import { FieldCard } from '../FieldCard';
import { SummaryCard } from '../SummaryCard';

const SECTION_APPEARANCE: Record<EmergencySectionKey, Appearance> = {
  teamPhone: { icon: 'phone-outline', tone: 'primary' },
  allergies: { icon: 'alert-outline', tone: 'danger' },
  teamInstructions: { icon: 'clipboard-text-outline', tone: 'amber' },
  diagnosis: { icon: 'stethoscope', tone: 'blue' },
  bowelAnatomy: CATEGORY_APPEARANCE.EN,
  lineAndTube: { icon: 'needle', tone: 'violet' },
  prescriptions: CATEGORY_APPEARANCE.PN,
};

type Props = { text: EmergencyCardText };

export function EmergencyCardView({ text }: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <SummaryCard accessible>
        <AppText variant="display">{text.name}</AppText>
        {text.patientLines.map(line => (
          <AppText key={line} variant="lead">
            {line}
          </AppText>
        ))}
      </SummaryCard>
      {text.sections.map(section => (
        <FieldCard
          key={section.key}
          {...SECTION_APPEARANCE[section.key]}
          title={section.title}
        >
          {section.text === null ? (
            <AppText variant="lead" tone="muted">
              {t('care.emergency.notRecorded')}
            </AppText>
          ) : (
            section.text.split(/\n+/).map((paragraph, index) => (
              <AppText key={index} variant="large" selectable>
                {paragraph}
              </AppText>
            ))
          )}
        </FieldCard>
      ))}
    </>
  );
}
