import type {NetworkService} from '../../src/services/device/types/network';

/** Follows the browser's own state, which the developer tools can set to offline. */
export const previewNetwork: NetworkService = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    notifyListener();
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
