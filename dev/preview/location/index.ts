import {mountControlPanel} from './controlPanel';
import {PreviewLocation} from './PreviewLocation';

declare global {
  interface Window {
    /** Lets browser tests and the console control the simulated location. */
    previewLocation: PreviewLocation;
  }
}

export const previewLocation = new PreviewLocation();
window.previewLocation = previewLocation;

// Screenshots show the app alone.
if (!navigator.webdriver) {
  mountControlPanel(previewLocation);
}
