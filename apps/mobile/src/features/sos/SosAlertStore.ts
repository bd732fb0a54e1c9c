import { createState } from '../../runtime/createState';
import { DeviceStore } from '../../runtime/Store';
import { SosAlert } from './SosAlert';

export class SosAlertStore extends DeviceStore {
  readonly alert = createState<SosAlert | null>(null);

  /** Does nothing during a countdown, so a double tap starts one. */
  startAlert(): void {
    if (!this.alert.get()?.isPending) this.alert.set(new SosAlert(this.context));
  }

  closeAlert(): void {
    this.alert.get()?.cancelCountdown();
    this.alert.set(null);
  }
}
