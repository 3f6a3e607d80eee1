import type {components} from '../services/api/schema.generated';

/** Every model of the server's OpenAPI file, by name. */
export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AccountUpdate = Schemas['AccountUpdate'];
export type AuthResult = Schemas['AuthResult'];
export type Credentials = Schemas['Credentials'];
export type Tokens = Schemas['Tokens'];
export type UserSummary = Schemas['UserSummary'];

export type FieldType = Schemas['FieldType'];
export type Point = Schemas['Point'];
export type PointCreate = Schemas['PointCreate'];
export type PointDetail = Schemas['PointDetail'];
export type PointField = Schemas['PointField'];
export type PointUpdate = Schemas['PointUpdate'];
export type Role = Schemas['Role'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
