import NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from '../types/network';

// The API may be on a network without internet, so isInternetReachable is
// ignored. On iOS the library would poll a Google server for it.
NetInfo.configure({reachabilityShouldRun: () => false});

export const nativeNetwork: NetworkService = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
