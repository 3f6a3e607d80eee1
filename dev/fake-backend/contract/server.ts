import {createFakeBackend} from '..';
import {createPublicClient} from '../../../src/services/api/client';

const baseURL = process.env.CONTRACT_API_URL;

/** The server at CONTRACT_API_URL, or else the fake backend. */
export const server = baseURL ? {httpDefaults: {baseURL}} : createFakeBackend();

export const publicApi = createPublicClient(server.httpDefaults, () => true);
