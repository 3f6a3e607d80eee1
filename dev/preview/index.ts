import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {App} from '../../App';
import {previewServices} from './services';

registerRootComponent(() => createElement(App, {services: previewServices}));
