import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

test('opens on Home while sign-in never answers', async () => {
  const device = createTestDevice();
  device.conditions.connection = 'sign-in-stalled';

  await renderApp(device);

  expect(screen.getByRole('tab', { name: '首页' })).toBeSelected();
});

test('offers a way back to Home when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(createTestDevice(), { name: 'Level', params: { levelId: 'unknown-level' } });

  await pressButton('回到首页');

  expect(screen.getByRole('tab', { name: '首页' })).toBeSelected();
  consoleError.mockRestore();
});
