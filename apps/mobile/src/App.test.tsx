import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { clearTimers } from 'mobx-react-lite';
import { createTestRuntime } from '../test/createTestRuntime';
import { createTestServices } from '../test/createTestServices';
import { App } from './App';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// mobx-react-lite disposes of uncommitted renders on a 10 s timer, which would outlive the test run.
afterAll(() => clearTimers());

it('dials a hotline without an account or a connection', async () => {
  const services = createTestServices();
  await render(<App services={services} />);

  await fireEvent.press(await screen.findByText('Гарячі лінії'));
  await fireEvent.press(await screen.findByText('0 800 213 103'));

  expect(services.openUrl).toHaveBeenCalledWith('tel:0800213103');
});

it('keeps the header and the other tabs working after a screen has crashed', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await createTestRuntime();
  // A profile without a quota makes Home throw while it renders.
  services.storedItems.set('account/values/profile', JSON.stringify({ version: 1, value: { plan: 'free' } }));
  await render(<App services={services} />);

  expect(await screen.findByText(/На цьому екрані стався збій/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Мої права' })).toBeOnTheScreen();
  expect(services.monitoring.reportError).toHaveBeenCalled();

  await fireEvent.press(screen.getByText('Розмови'));
  expect(await screen.findByText('Потрібен інтернет')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('opens an unaddressed SOS message when the storage cannot be opened', async () => {
  const services = createTestServices({ openStorage: () => Promise.reject(new Error('Keychain is locked')) });
  await render(<App services={services} />);

  await fireEvent.press(await screen.findByRole('button', { name: 'SOS' }));
  await waitFor(() =>
    expect(services.smsComposer.composeMessage).toHaveBeenCalledWith(
      [],
      expect.stringContaining('?q=49.83970,24.02970'),
    ),
  );
  await fireEvent.press(screen.getByText('112'));
  expect(services.openUrl).toHaveBeenCalledWith('tel:112');
});

it('keeps SOS on the screen after a background task has crashed', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createTestServices();
  const error = new Error('Notifications are unavailable');
  services.notifications.subscribeToTaps.mockImplementation(() => {
    throw error;
  });
  await render(<App services={services} />);

  await waitFor(() => expect(services.monitoring.reportError).toHaveBeenCalledWith(error));
  expect(await screen.findByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
