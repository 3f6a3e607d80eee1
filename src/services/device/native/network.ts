import NetInfo from '@react-native-community/netinfo';
import type {NetworkService} from '../types/network';

export const nativeNetwork: NetworkService = {
  // isInternetReachable is ignored: the API may be on a network without internet.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
