import { memo, type ReactElement, type ReactNode } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { VolumeScale } from '../../domain/diary/bodySize';
import {
  type EntryTemplate,
  selectQuickAddTemplates,
} from '../../domain/diary/quickAdd';
import type { IntakeOutputKind } from '../../domain/entities/category';
import type { VolumeTotal } from '../../domain/summary/intakeOutputTotals';
import type { TargetStatus } from '../../domain/summary/targetStatus';
import { joinDetails } from '../../helpers/text.helper';
import { useLocalization } from '../../hooks/useLocalization';
import type { Localization } from '../../i18n/localization';
import { CardButton } from './CardButton';
import { CategoryCard } from './CategoryCard';
import { QuickAddButton } from './QuickAddButton';
import { TargetRow } from './TargetRow';

type Props = {
  kind: IntakeOutputKind;
  total: VolumeTotal;
  target: TargetStatus | null;
  /** Null hides the per-kg figure. */
  perKgWeight: number | null;
  /** Null on any day but the current one, because quick add records at the current time. */
  usedTemplates: EntryTemplate[] | null;
  volumeScale: VolumeScale;
  footer?: ReactNode;
  onOpenForm(kind: IntakeOutputKind): void;
};

function getTotalProps(
  { kind, total: { entryCount, volumeMl } }: Props,
  { t, format }: Localization,
): { value: string; valueAccessibilityLabel?: string } {
  if (entryCount === 0) {
    return { value: t(`today.add.${kind}`) };
  }
  if (volumeMl === null) {
    return { value: t('today.entryCount', { count: entryCount }) };
  }
  const volume = format.volume(volumeMl);
  if (kind === 'drink' || kind === 'urine') {
    return { value: volume };
  }
  return {
    value: joinDetails([String(entryCount), volume]),
    // A screen reader can skip the dot, which turns `1 · 300 mL` into 1,300 mL.
    valueAccessibilityLabel: t('today.countAndVolume', {
      count: entryCount,
      volume,
    }),
  };
}

function formatCaption(
  { kind, total: { volumeMl }, perKgWeight }: Props,
  { t, format }: Localization,
): string {
  const name = t(`common.categories.${kind}`);
  return volumeMl === null || perKgWeight === null
    ? name
    : joinDetails([name, format.quantity(volumeMl / perKgWeight, 'mL/kg', 1)]);
}

/** Returns null when the target applies to the total that the card shows. */
function formatCountedVolume(
  { kind, total, target }: Props,
  { t, format }: Localization,
): string | null {
  if (target === null || target.countedMl === total.volumeMl) {
    return null;
  }
  if (target.countedMl === null) {
    return t('today.targets.onlyRehydration');
  }
  const key = kind === 'drink' ? 'withoutRehydration' : 'withNappies';
  return t(`today.targets.${key}`, { volume: format.volume(target.countedMl) });
}

/** Memoized, so that a quick add renders only the card whose total changed. */
export const IntakeOutputCard = memo(function IntakeOutputCard(
  props: Props,
): ReactElement {
  const { kind, target, usedTemplates, volumeScale, onOpenForm } = props;
  const localization = useLocalization();
  const appearance = CATEGORY_APPEARANCE[kind];
  const templates = usedTemplates
    ? selectQuickAddTemplates(kind, usedTemplates, volumeScale)
    : [];

  const buttons =
    templates.length > 0 ? (
      templates.map((template, index) => (
        <QuickAddButton key={index} template={template} />
      ))
    ) : (
      <CardButton
        tone={appearance.tone}
        icon="plus"
        accessibilityLabel={localization.t('today.newEntry', {
          category: localization.t(`common.categoriesShort.${kind}`),
        })}
        onPress={() => onOpenForm(kind)}
      />
    );
  const targetRow = target && (
    <TargetRow
      kind={kind}
      status={target}
      countedVolumeText={formatCountedVolume(props, localization)}
    />
  );

  return (
    <CategoryCard
      {...appearance}
      caption={formatCaption(props, localization)}
      {...getTotalProps(props, localization)}
      buttons={buttons}
      footer={targetRow ?? props.footer}
      onPress={() => onOpenForm(kind)}
    />
  );
});
