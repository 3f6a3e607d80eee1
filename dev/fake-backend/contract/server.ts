import {Agent} from 'node:http';
import {createFakeBackend} from '..';
import {createPublicClient} from '../../../src/services/api/client';

const baseURL = process.env.CONTRACT_API_URL;

// Each test file loads its own axios, and each axios adds listeners to the
// sockets that it uses, so the files must not share Node's global pool.
const httpAgent = new Agent();

/** The server at CONTRACT_API_URL, or else the fake backend. */
export const server = baseURL
  ? {httpDefaults: {baseURL, httpAgent}}
  : createFakeBackend();

export const publicApi = createPublicClient(server.httpDefaults, () => true);
