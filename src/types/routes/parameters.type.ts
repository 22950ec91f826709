import type { LocalDate } from '../../domain/time/localDate';

export type ParametersParamList = {
  Parameters: undefined;
  ParameterDetail: { parameterId: string };
  ParameterForm: {
    parameterId?: string;
    /** After saving, selects the parameter in the value form that opened this one. */
    returnsToValueForm?: boolean;
  };
  ParameterValueForm: {
    /** Without this and `valueId`, the form asks which parameter. */
    parameterId?: string;
    valueId?: string;
    date?: LocalDate;
    /** Set by `ParameterForm` when it returns. */
    savedParameterKey?: string;
  };
  FeverAlert: { value: number; unit: string };
};
