import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useStore } from '../../runtime/hooks';
import { SosAlertStore } from './SosAlertStore';
import { SosSettingsStore } from './SosSettingsStore';

/** Returns a function that starts the countdown, or opens the setup when there is nobody to write to. */
export function useStartSos(): () => void {
  const navigation = useNavigation();
  const settings = useStore(SosSettingsStore);
  const alerts = useStore(SosAlertStore);
  return () => {
    Keyboard.dismiss();
    if (settings.contacts.length === 0) {
      navigation.navigate('SosSetup', { isEmergency: true }, { pop: true });
    } else {
      alerts.startAlert();
      navigation.navigate('Sos', undefined, { pop: true });
    }
  };
}
