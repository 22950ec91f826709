import type { ReactElement } from 'react';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { CATEGORIES, type Category } from '../../domain/entities/category';
import { toggleSelection } from '../../helpers/selection.helper';
import { useLocalization } from '../../hooks/useLocalization';
import { ListCard } from '../ListCard';
import { SwitchRow } from '../SwitchRow';

type Props = {
  categories: readonly Category[];
  enabledCategories: Category[];
  onChange(enabledCategories: Category[]): void;
};

export function CategorySwitches({
  categories,
  enabledCategories,
  onChange,
}: Props): ReactElement {
  const { t } = useLocalization();
  return (
    <ListCard>
      {categories.map(category => (
        <SwitchRow
          key={category}
          {...CATEGORY_APPEARANCE[category]}
          title={t(`common.categories.${category}`)}
          subtitle={t(`settings.categoryHints.${category}`)}
          value={enabledCategories.includes(category)}
          onChange={() =>
            onChange(toggleSelection(CATEGORIES, enabledCategories, category))
          }
        />
      ))}
    </ListCard>
  );
}
