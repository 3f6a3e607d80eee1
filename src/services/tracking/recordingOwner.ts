import AsyncStorage from '@react-native-async-storage/async-storage';

// The location task learns here whose track it feeds. The session cannot tell
// it: the session may have expired, and secure storage may be locked.
const STORAGE_KEY = 'recordingOwnerId';

export function readRecordingOwnerId(): Promise<string | null> {
  return AsyncStorage.getItem(STORAGE_KEY);
}

export function writeRecordingOwnerId(userId: string): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, userId);
}

export function clearRecordingOwnerId(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
