import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { PARAMETER_APPEARANCE } from '../../constants/appearance';
import { useParameters } from '../../hooks/parameters/useParameterQueries';
import { useLocalization } from '../../hooks/useLocalization';
import { formatParameterName } from '../../i18n/text/parameterText';

export function ParametersSettingsRow(): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const nameList = useParameters()
    .data?.filter(parameter => !parameter.archived)
    .map(parameter => formatParameterName(parameter, localization))
    .join(', ');

  return (
    <ListRow
      {...PARAMETER_APPEARANCE}
      title={t('parameters.title')}
      subtitle={nameList === '' ? t('parameters.noneTracked') : nameList}
      onPress={() => navigation.navigate('Parameters')}
    />
  );
}
