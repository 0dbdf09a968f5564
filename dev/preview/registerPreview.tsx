import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewServices } from './previewServices';

/**
 * A covered screen keeps its layout on a phone. The browser stack collapses it, which makes a list
 * measure its rows at zero height, mount all of them and lose its scroll position.
 */
const COVERED_SCREEN_STYLE = `<style>
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
</style>`;

export async function registerPreview(): Promise<void> {
  document.head.insertAdjacentHTML('beforeend', COVERED_SCREEN_STYLE);
  const services = await createPreviewServices(new URLSearchParams(window.location.search));
  registerRootComponent(() => (
    <PhoneFrame>
      <App services={services} />
    </PhoneFrame>
  ));
}
