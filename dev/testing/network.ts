export function createTestNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    getIsOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      [...listeners].forEach(listener => listener(value));
    },
    terminateProcess: () => listeners.clear(),
  };
}
