import type { ReactElement } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { EntryDraft } from '../../domain/nutrition/entryDrafts';
import { joinDetails } from '../../helpers/text.helper';
import type { NutritionAppForm } from '../../hooks/nutrition/useNutritionForm';
import { useLocalization } from '../../hooks/useLocalization';
import { ChipGroup } from '../ChipGroup';
import { FieldCard } from '../FieldCard';
import { TextField } from '../form/TextField';

type Props = {
  form: NutritionAppForm;
  drafts: EntryDraft[];
  selectedDraft: EntryDraft;
  onSelect(draft: EntryDraft): void;
};

export function BagCard({
  form,
  drafts,
  selectedDraft,
  onSelect,
}: Props): ReactElement {
  const { t, format } = useLocalization();
  const { type } = selectedDraft;
  const title = t(`nutrition.products.${type}`);

  function formatDraftLabel({
    prescriptionId,
    product,
    prescribedMl,
  }: EntryDraft): string {
    if (prescriptionId === null) {
      return t('nutrition.form.other');
    }
    const isAmbiguous =
      drafts.filter(draft => draft.product === product).length > 1;
    return isAmbiguous && prescribedMl !== null
      ? joinDetails([product, format.volume(prescribedMl)])
      : product;
  }

  function selectIndex(index: number): void {
    const draft = drafts[index];
    if (draft && draft !== selectedDraft) {
      onSelect(draft);
      form.changeValue('product', draft.product);
      form.changeValue(
        'prescribedMl',
        format.editableNumber(draft.prescribedMl),
      );
    }
  }

  return (
    <FieldCard
      icon="clipboard-text-outline"
      tone={CATEGORY_APPEARANCE[type].tone}
      title={title}
    >
      {drafts.length > 1 && (
        <ChipGroup
          accessibilityLabel={title}
          options={drafts.map((draft, index) => ({
            value: index,
            label: formatDraftLabel(draft),
          }))}
          value={drafts.indexOf(selectedDraft)}
          onChange={selectIndex}
        />
      )}
      {selectedDraft.prescriptionId === null && (
        <TextField
          control={form.control}
          name="product"
          label={t(`nutrition.productNames.${type}`)}
          placeholder={t('common.optional')}
        />
      )}
    </FieldCard>
  );
}
