import { render, screen } from '@testing-library/react-native';
import { ConfigErrorScreen } from './ConfigErrorScreen';

it('names an invalid key with its requirement', () => {
  render(<ConfigErrorScreen invalidKeys={['SUPPORT_EMAIL']} />);

  expect(screen.getByText('SUPPORT_EMAIL')).toBeVisible();
  expect(screen.getByText('Must be an email address.')).toBeVisible();
});

it('does not name a valid key', () => {
  render(<ConfigErrorScreen invalidKeys={['SUPPORT_EMAIL']} />);

  expect(screen.queryByText('DEVICE_BASE_URL')).toBeNull();
});
