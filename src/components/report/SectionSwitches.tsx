import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { REPORT_SECTIONS } from '../../domain/entities/report';
import type { ReportFormValues } from '../../domain/report/reportForm';
import {
  MAX_REPORT_PHOTO_COUNT,
  type ReportOptions,
} from '../../domain/report/reportOptions';
import { toggleSelection } from '../../helpers/selection.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { FieldError } from '../form/FieldError';
import { ListCard } from '../ListCard';
import { SectionTitle } from '../SectionTitle';
import { SwitchRow } from '../SwitchRow';
import { SECTION_APPEARANCE } from './sectionAppearance';

type Props = {
  control: Control<ReportFormValues, unknown, ReportOptions>;
  /** Undefined until it has been read. */
  photoCount: number | undefined;
};

export function SectionSwitches({ control, photoCount }: Props): ReactElement {
  const { t } = useLocalization();
  const { field, fieldState } = useController({ control, name: 'sections' });
  const photoLabels = photoCount !== undefined && {
    title: `${t('report.sections.photos')} (${photoCount})`,
    subtitle:
      photoCount > MAX_REPORT_PHOTO_COUNT
        ? t('report.photoLimit', { limit: MAX_REPORT_PHOTO_COUNT })
        : undefined,
  };

  return (
    <>
      <SectionTitle title={t('report.include')} />
      <FieldError error={fieldState.error?.message} />
      <ListCard>
        {REPORT_SECTIONS.map(section => (
          <SwitchRow
            key={section}
            {...SECTION_APPEARANCE[section]}
            title={t(`report.sections.${section}`)}
            {...(section === 'photos' && photoLabels)}
            value={field.value.includes(section)}
            onChange={() =>
              field.onChange(
                toggleSelection(REPORT_SECTIONS, field.value, section),
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}
