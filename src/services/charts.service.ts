import type { ChartData } from '../domain/charts/chartSelection';
import type { DateRange } from '../domain/time/localDate';
import { listParameters } from '../storage/repositories/parameter.repository';
import { listParameterValues } from '../storage/repositories/parameterValue.repository';
import type { ServiceContext } from './serviceContext';
import type { SummaryService } from './summary.service';

export type ChartsService = {
  getChartData(range: DateRange): Promise<ChartData>;
};

export function createChartsService(
  { database }: ServiceContext,
  summaries: SummaryService,
): ChartsService {
  return {
    getChartData: async range => ({
      period: await summaries.getPeriodSummary(range),
      parameters: await database.runQuery(listParameters),
      parameterValues: await database.runQuery(connection =>
        listParameterValues(connection, range),
      ),
    }),
  };
}
