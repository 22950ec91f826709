import { fireEvent, screen } from '@testing-library/react-native';
import { buildIntakeOutputOn } from '../builders';
import { renderApp } from '../renderApp';
import { openTab, pressRadio } from '../userActions';

const PLOT_PAGE_X = 150;

/** Opens the chart of 4 to 10 February 2027. */
export async function renderWeekChart(chipName, records) {
  const app = await renderApp(records);
  await openTab('Charts');
  await pressRadio('7 days');
  await pressRadio(chipName);
  return app;
}

/** `day` is a day of February 2027, as `05`. */
export function buildVolume(kind, day, volumeMl, overrides) {
  return buildIntakeOutputOn(`2027-02-${day}`, kind, volumeMl, overrides);
}

/** Returns the SVG attributes of the marks whose test id matches. */
export function listMarks(testId) {
  return screen
    .queryAllByTestId(testId, { includeHiddenElements: true })
    .map(element => element.props);
}

export function tapPlot(locationX) {
  fireEvent(screen.getByTestId('chart-plot'), 'responderGrant', {
    nativeEvent: { locationX, pageX: PLOT_PAGE_X + locationX },
  });
}

/** Reports `locationX` relative to the screen, as Android does outside the plot. */
export function dragLeftOfPlot() {
  const pageX = PLOT_PAGE_X - 1;
  fireEvent(screen.getByTestId('chart-plot'), 'responderMove', {
    nativeEvent: { locationX: pageX, pageX },
  });
}
