import { memo, type ReactElement } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { EntryTemplate } from '../../domain/diary/quickAdd';
import { isKnownDrinkType } from '../../domain/entities/intakeOutput';
import { useAddToDayOverview } from '../../hooks/today/useDayOverview';
import { useAction } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useServices } from '../../hooks/useServices';
import { formatAddedMessage } from '../../i18n/text/intakeOutputText';
import type { Translate } from '../../i18n/translation.type';
import { CardButton } from './CardButton';

type Props = { template: EntryTemplate };

function formatCaption(
  { drinkType, nappyContent }: EntryTemplate,
  t: Translate,
): string | undefined {
  if (nappyContent !== null) {
    return t(`diary.nappy.contents.${nappyContent}`);
  }
  if (drinkType !== null && isKnownDrinkType(drinkType)) {
    return t(`common.drinkTypesShort.${drinkType}`);
  }
  return drinkType ?? undefined;
}

/** Memoized, so that a new total skips the buttons beside it. */
export const QuickAddButton = memo(function QuickAddButton({
  template,
}: Props): ReactElement {
  const localization = useLocalization();
  const { diary } = useServices();
  const addToDayOverview = useAddToDayOverview();
  const addAction = useAction(
    async () => {
      const entry = await diary.addFromTemplate(template);
      addToDayOverview(entry);
      return {
        message: formatAddedMessage(entry, localization),
        undo: () => diary.deleteIntakeOutput(entry.id),
      };
    },
    { allowsConcurrentRuns: true },
  );

  const { t, format } = localization;
  const { kind, volumeMl } = template;
  const amount = format.signedNumber(volumeMl ?? 1);
  const caption = formatCaption(template, t);
  // Voice control finds a button by its visible text, so the label repeats it.
  const accessibilityLabel = t(
    volumeMl === null ? 'today.quickAdd' : 'today.quickAddVolume',
    { amount, name: caption ?? t(`common.categoriesShort.${kind}`) },
  );
  return (
    <CardButton
      tone={CATEGORY_APPEARANCE[kind].tone}
      label={amount}
      caption={caption}
      accessibilityLabel={accessibilityLabel}
      onPress={addAction.run}
    />
  );
});
