import { renderApp } from '../renderApp';
import { getCard, selectRatings } from '../today/todayDriver';
import { pressButton } from '../userActions';

describe('acceptance check 5: fatigue 2, pain 1, sleep 4, mood 4 and social 3', () => {
  it('saves a score of 75', async () => {
    await renderApp();
    await pressButton('Rate your day');
    await selectRatings({
      Fatigue: 2,
      Pain: 1,
      Sleep: 4,
      Mood: 4,
      'Social activity': 3,
    });
    await pressButton('Save');

    expect(getCard('Quality of life · today')).toHaveTextContent(/75 \/ 100/);
  });
});
