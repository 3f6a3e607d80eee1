import {createDrafts} from './createDrafts';
import {createPoints} from './createPoints';
import {createTiles} from './createTiles';
import {createTracks} from './createTracks';

export interface Migration {
  name: string;
  statements: string[];
}

/** Applied in order, once per database. Append new ones; never edit a released one. */
export const MIGRATIONS: Migration[] = [
  createDrafts,
  createPoints,
  createTracks,
  createTiles,
];
