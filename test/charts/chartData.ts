import { createTestServices } from '../createTestServices';

/** Stores `records`, and returns the chart data of 4 to 10 February 2027. */
export async function loadWeekChartData(records) {
  const { services } = await createTestServices(records);
  return services.charts.getChartData({ from: '2027-02-04', to: '2027-02-10' });
}
