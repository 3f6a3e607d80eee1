import {seedDemo} from '../../dev/demo/seedDemo';
import {server, test} from '../support/fixtures';

test('seed the demo farm', () => seedDemo(server));
