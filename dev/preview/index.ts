import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {App} from '../../App';
import {getRuntime} from '../../src/services/runtime';
import {defineLocationTask} from '../../src/services/tracking/locationTask';
import {previewServices} from './services';

defineLocationTask(getRuntime(previewServices));

registerRootComponent(() => createElement(App, {services: previewServices}));
