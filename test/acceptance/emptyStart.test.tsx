import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

describe('empty start', () => {
  it('lists no devices on Home', async () => {
    await renderApp();

    expect(screen.getByText('Which device is in your aircraft?')).toBeOnTheScreen();
    expect(screen.queryByText('Your devices')).not.toBeOnTheScreen();
  });
});
