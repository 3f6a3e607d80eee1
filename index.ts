import {registerRootComponent} from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import {createElement} from 'react';
import {App} from './App';
import {nativeServices} from './src/services/device/native';

SplashScreen.preventAutoHideAsync();

registerRootComponent(() => createElement(App, {services: nativeServices}));
