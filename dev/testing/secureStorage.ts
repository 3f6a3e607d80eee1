export function createTestSecureStorage() {
  const items = new Map<string, string>();
  let isLocked = false;
  return {
    items,
    /** While locked, every read rejects. */
    setLocked(value: boolean) {
      isLocked = value;
    },
    async getItem(key: string) {
      if (isLocked) {
        throw new Error(`Secure storage is locked; key=${key} is unreadable.`);
      }
      return items.get(key) ?? null;
    },
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}
