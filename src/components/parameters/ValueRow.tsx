import type { ReactElement } from 'react';
import type {
  Parameter,
  ParameterValue,
} from '../../domain/entities/parameter';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart, getTimePart } from '../../domain/time/wallClock';
import { useLocalization } from '../../hooks/useLocalization';
import { ListRow } from '../ListRow';
import { FlaggedValue } from './FlaggedValue';

type Props = {
  parameter: Parameter;
  record: ParameterValue;
  today: LocalDate;
  onPress(): void;
};

export function ValueRow({
  parameter,
  record,
  today,
  onPress,
}: Props): ReactElement {
  const { format } = useLocalization();
  return (
    <ListRow
      title={format.relativeDay(getDatePart(record.at), today)}
      subtitle={format.time(getTimePart(record.at))}
      trailing={<FlaggedValue value={record.value} parameter={parameter} />}
      onPress={onPress}
    />
  );
}
