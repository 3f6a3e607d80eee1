import type {Schemas} from './api';

export type Place = Schemas['Place'];

export interface SearchScopes {
  textScope: 'name' | 'values' | 'both';
  ownerScope: 'mine' | 'shared' | 'all';
}
