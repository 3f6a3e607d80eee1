import type {FilePath} from '../services/device/types/files';
import type {Schemas} from './api';

export type ImportDetail = Schemas['ImportDetail'];
export type ImportSummary = Schemas['ImportSummary'];
export type ImportOptions = Schemas['ImportOptions-Input'];
export type ImportQuestion = Schemas['ImportQuestion'];
export type CoordinateSystem = Schemas['CoordinateSystem'];
export type UndoResult = Schemas['UndoResult'];

/** A picked file that the server does not have yet. */
export interface ImportFile {
  path: FilePath;
  fileName: string;
  sizeBytes: number;
}

export type ExportKind = 'geojson' | 'kml' | 'csv' | 'history';
