import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { RuntimeContext } from '../../runtime/hooks';
import { LIGHT_THEME } from '../../ui';
import { ContactButtons } from './ContactButtons';

it.each([
  ['Telegram', { telegram: 'example__1_' }, { canOpenUrl: async () => false }, '@example__1_'],
  [
    'Viber',
    { viber: '+12025550100' },
    { openUrl: () => Promise.reject(new Error('No handler')) },
    '+12025550100',
  ],
])(
  'says that %s is not installed and copies the contact',
  async (appName, messengers, overrides, expectedAddress) => {
    const { runtime, services } = await createTestRuntime(overrides);
    await render(
      <RuntimeContext value={runtime}>
        <PaperProvider theme={LIGHT_THEME}>
          <ContactButtons messengers={messengers} />
        </PaperProvider>
      </RuntimeContext>,
    );

    await fireEvent.press(screen.getByText(appName));
    expect(await screen.findByText(`${appName} не встановлено`)).toBeOnTheScreen();
    await fireEvent.press(screen.getByText('Копіювати'));
    expect(services.copyText).toHaveBeenCalledWith(expectedAddress);
  },
);
