import {registerRootComponent} from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import {createElement} from 'react';
import {App} from './App';
import {nativeServices} from './src/services/device/native';
import {getRuntime} from './src/services/runtime';
import {defineLocationTask} from './src/services/tracking/locationTask';

SplashScreen.preventAutoHideAsync();
defineLocationTask(getRuntime(nativeServices));

registerRootComponent(() => createElement(App, {services: nativeServices}));
