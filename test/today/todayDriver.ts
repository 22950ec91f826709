import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton, pressRadio, waitForIdle } from '../userActions';

/** Returns the queries of Today's list of entries. */
export function withinEntries() {
  return within(screen.getByLabelText('Entries'));
}

/** Returns the card or other button that shows `caption`. Cards precede the entries. */
export function getCard(caption) {
  return screen.getAllByRole('button', { name: caption })[0];
}

export function getBalanceFigure() {
  return screen.getByRole('button', { name: /^Fluid balance/ });
}

export async function openEntry(title) {
  fireEvent.press(withinEntries().getByRole('button', { name: title }));
  await waitForIdle();
}

/** Opens a form through the "+" chooser. */
export async function openNewEntry(category) {
  await pressButton('Add entry');
  fireEvent.press(screen.getByLabelText(category));
  await waitForIdle();
}

/** `ratings` maps the name of each dimension to its rating. */
export async function selectRatings(ratings) {
  for (const [dimension, rating] of Object.entries(ratings)) {
    await pressRadio(new RegExp(`^${dimension} ${rating}:`));
  }
}

/** Returns every stored drink and output, oldest first. */
export function listStoredIntakeOutputs({ services }) {
  return services.diary.listIntakeOutputs({
    from: '2000-01-01',
    to: '2100-01-01',
  });
}

export function delayInserts({ database }, delayMs) {
  database.setStatementListener(
    sql =>
      sql.startsWith('insert') &&
      new Promise(resolve => setTimeout(resolve, delayMs)),
  );
}
