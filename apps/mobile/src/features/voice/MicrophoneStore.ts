import { DeviceStore } from '../../runtime/Store';

/** The microphone permission and the recordings on disk, which all composers share. */
export class MicrophoneStore extends DeviceStore {
  readonly isDenied = this.context.storage.openValue({ name: 'isMicrophoneDenied', defaultValue: false });
  /** Stored so that a file left by a killed process is deleted at the next launch. */
  private readonly recordingUris = this.context.storage.openValue<string[]>({
    name: 'recordingUris',
    defaultValue: [],
  });
  private readonly staleUris = [...this.recordingUris.get()];

  readonly refresh = async (): Promise<void> => {
    for (const uri of this.staleUris.splice(0)) this.deleteRecording(uri);
    // Checked only after a denial, because in a browser the check itself prompts.
    if (this.isDenied.get() && (await this.context.services.microphone.hasPermission()))
      await this.isDenied.set(false);
  };

  async requestPermission(): Promise<boolean> {
    const isGranted = await this.context.services.microphone.requestPermission();
    void this.isDenied.set(!isGranted);
    return isGranted;
  }

  registerRecording(uri: string): void {
    void this.recordingUris.set([...this.recordingUris.get(), uri]);
  }

  deleteRecording(uri: string): void {
    void this.recordingUris.set(this.recordingUris.get().filter((storedUri) => storedUri !== uri));
    this.context.services.temporaryFiles.deleteFile(uri);
  }
}
