import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type Appearance,
  CATEGORY_APPEARANCE,
} from '../../constants/appearance';
import { spacing } from '../../constants/layout';
import { useLocalization } from '../../hooks/useLocalization';
import type {
  EmergencyCardText,
  EmergencySection,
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

function SectionContent({ section }: { section: EmergencySection }): ReactNode {
  const { t } = useLocalization();
  if (section.text === null) {
    return (
      <AppText variant="lead" tone="muted">
        {t('care.emergency.notRecorded')}
      </AppText>
    );
  }
  if (section.items) {
    return section.items.map(({ name, details }, index) => (
      <View key={index} accessible>
        <AppText variant="large">{name}</AppText>
        <AppText variant="lead">{details}</AppText>
      </View>
    ));
  }
  return (
    <AppText variant="large" selectable>
      {section.text}
    </AppText>
  );
}

export function EmergencyCardView({ text }: Props): ReactElement {
  return (
    <>
      <SummaryCard accessible style={styles.patient}>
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
          <SectionContent section={section} />
        </FieldCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  patient: { gap: spacing.xs },
});
