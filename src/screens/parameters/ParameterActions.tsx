import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { Parameter } from '../../domain/entities/parameter';
import { useArchiveToggle } from '../../hooks/parameters/useArchiveToggle';
import { useLocalization } from '../../hooks/useLocalization';

type Props = { parameter: Parameter };

export function ParameterActions({ parameter }: Props): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const toggleArchived = useArchiveToggle(parameter);

  if (parameter.archived) {
    return (
      <Banner
        variant="info"
        icon="archive-outline"
        title={t('parameters.archive.bannerTitle')}
        message={t('parameters.archive.explanation')}
        action={{
          label: t('parameters.archive.restore'),
          onPress: toggleArchived,
        }}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="pencil-outline"
        title={t('parameters.form.editTitle')}
        onPress={() =>
          navigation.navigate('ParameterForm', { parameterId: parameter.id })
        }
      />
      <ListRow
        icon="archive-outline"
        tone="neutral"
        title={t('parameters.archive.archive')}
        subtitle={t('parameters.archive.explanation')}
        hasChevron={false}
        onPress={toggleArchived}
      />
    </ListCard>
  );
}
