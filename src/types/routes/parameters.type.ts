import type { LocalDate } from '../../domain/time/localDate';

export type ParametersParamList = {
  Parameters: undefined;
  ParameterDetail: { parameterId: string };
  ParameterForm: { parameterId?: string };
  ParameterValueForm: {
    parameterId?: string;
    valueId?: string;
    date?: LocalDate;
  };
};
