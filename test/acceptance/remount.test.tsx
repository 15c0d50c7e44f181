import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { openDeviceHub, pressButton } from '../support/deviceScreens';
import { advanceTime } from '../support/renderApp';

describe('when the root is mounted again in the same process', () => {
  it('still shows a running download', async () => {
    const app = await openDeviceHub();
    await pressButton(app, /^Download 9 new logs/);
    const { dependencies } = screen.UNSAFE_getByType(App).props;

    screen.unmount();
    render(<App dependencies={dependencies} />);
    await advanceTime();
    await pressButton(app, /N123AB/);

    expect(screen.getByText(/^Downloading \d of 9$/)).toBeOnTheScreen();
  });
});
