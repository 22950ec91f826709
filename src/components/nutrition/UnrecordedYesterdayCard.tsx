import type { ReactElement } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import type { Prescription } from '../../domain/entities/prescription';
import { endsOnNextDay } from '../../domain/nutrition/entryTimes';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../AppText';
import { CardButton } from '../today/CardButton';
import { CategoryCard } from '../today/CategoryCard';

type Props = { prescription: Prescription; onRecord(): void; onEdit(): void };

export function UnrecordedYesterdayCard({
  prescription,
  onRecord,
  onEdit,
}: Props): ReactElement {
  const { t } = useLocalization();
  const { type, product, hoursStart, hoursEnd } = prescription;
  const given = t('nutrition.yesterday.given');
  const asPrescribed = t('nutrition.yesterday.asPrescribed');

  return (
    <CategoryCard
      icon={CATEGORY_APPEARANCE[type].icon}
      tone="amber"
      caption={t(
        endsOnNextDay(hoursStart, hoursEnd)
          ? 'nutrition.lastNight'
          : 'common.yesterday',
      )}
      value={t('nutrition.card.notRecorded')}
      detail={
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {product}
        </AppText>
      }
      onPress={onEdit}
      buttons={
        <>
          <CardButton
            tone="primary"
            label={given}
            caption={asPrescribed}
            accessibilityLabel={t('nutrition.productAction', {
              action: `${given} ${asPrescribed}`,
              product,
            })}
            onPress={onRecord}
          />
          <CardButton
            tone="neutral"
            label={t('common.edit')}
            accessibilityLabel={t('nutrition.productAction', {
              action: t('common.edit'),
              product,
            })}
            onPress={onEdit}
          />
        </>
      }
    />
  );
}
