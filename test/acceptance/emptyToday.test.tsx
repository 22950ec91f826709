import { screen } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { getCard } from '../today/todayDriver';
import { pressButton, pressCheckbox, typeText } from '../userActions';

describe('acceptance check 1: a fresh install with PN and EN', () => {
  beforeEach(async () => {
    await renderApp({ profile: null });
    await pressButton('Get started');
    await typeText('Name or alias', 'Camille');
    await pressButton('Continue');
    await pressCheckbox('Parenteral nutrition');
    await pressCheckbox('Enteral nutrition');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Start my diary');
  });

  it('shows an add shortcut on every card', () => {
    expect(getCard('Parenteral nutrition')).toHaveTextContent(
      /Add an infusion/,
    );
    expect(getCard('Enteral nutrition')).toHaveTextContent(/Add a feed/);
    expect(getCard('Drinks')).toHaveTextContent(/Add a drink/);
    expect(getCard('Urine')).toHaveTextContent(/Add urine/);
    expect(getCard('Stools')).toHaveTextContent(/Add a stool/);
    expect(getCard('Quality of life')).toHaveTextContent(/Rate your day/);
  });

  it('shows no data', () => {
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    expect(screen.queryByText(/\d mL/)).toBeNull();
  });
});
