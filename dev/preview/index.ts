import {registerRootComponent} from 'expo';
import {maybeCompleteAuthSession} from 'expo-web-browser';
import {createElement} from 'react';
import {App} from '../../App';
import {getRuntime} from '../../src/services/runtime';
import {defineLocationTask} from '../../src/services/tracking/locationTask';
import './preview.css';
import {previewServices} from './services';

defineLocationTask(getRuntime(previewServices));

// Single sign-on returns to a popup, which hands its address to the opening page.
maybeCompleteAuthSession();

registerRootComponent(() => createElement(App, {services: previewServices}));
