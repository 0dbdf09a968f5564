import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './previewServices';

export async function registerPreview(): Promise<void> {
  const services = await createPreviewServices(new URLSearchParams(window.location.search));
  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  ));
}
