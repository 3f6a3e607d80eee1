/** Reads WGS84 GeoJSON only. Each job runs when its import is next polled. */
import {randomUUID} from 'node:crypto';
import type {Context, Hono} from 'hono';
import type {ImportDetail} from '../../../src/types/import';
import {HttpError, requireFound} from '../errors';
import {claimId} from '../idempotency';
import {buildImportPoints, EMPTY_REPORT, readImport} from '../importReading';
import {selectPage} from '../pagination';
import {removePoint, savePoint} from '../pointStorage';
import type {State} from '../state';
import {getCallerId} from '../tokens';

export interface ImportRecord {
  ownerId: string;
  text: string;
  detail: ImportDetail;
  pointIds: string[];
  deletedCount: number;
}

const NO_OPTIONS = {
  coordinateSystem: null,
  encoding: null,
  latitudeColumn: null,
  longitudeColumn: null,
  dateOrder: null,
  decimalSeparator: null,
};
const COORDINATE_SYSTEMS = [
  {
    code: 'EPSG:28992',
    name: 'Amersfoort / RD New',
    region: 'Netherlands',
    position: [5.39, 52.16],
  },
  {
    code: 'EPSG:2154',
    name: 'RGF93 v1 / Lambert-93',
    region: 'France',
    position: null,
  },
];

function requireImport(state: State, context: Context): ImportRecord {
  const ownerId = getCallerId(state, context);
  const record = state.imports.get(context.req.param('id') ?? '');
  return requireFound(record?.ownerId === ownerId && record);
}

function requireStatus({detail}: ImportRecord, ...statuses: string[]): void {
  if (!statuses.includes(detail.status)) {
    throw new HttpError(409, 'state_conflict', `status is ${detail.status}.`);
  }
}

function runJob(state: State, record: ImportRecord): void {
  const {ownerId, text, detail} = record;
  if (!detail.isConfirmed) {
    Object.assign(detail, readImport(text, detail.options));
    return;
  }
  const points = buildImportPoints(ownerId, text, detail.nameColumn);
  points.forEach(point => savePoint(state, point, ownerId));
  record.pointIds = points.map(point => point.id);
  detail.status = 'committed';
}

function undoImport(state: State, record: ImportRecord) {
  const listPoints = () =>
    record.pointIds.flatMap(id => state.points.get(id)?.point ?? []);
  if (record.detail.undoneAt === null) {
    const postedIds = [...state.posts.values()].map(post => post.pointId);
    const unusedPoints = listPoints().filter(
      ({id, version}) => version === 1 && !postedIds.includes(id),
    );
    unusedPoints.forEach(point => removePoint(state, point));
    record.deletedCount = unusedPoints.length;
    record.detail.undoneAt = new Date().toISOString();
  }
  const keptNames = listPoints().map(point => point.name);
  return {
    deletedCount: record.deletedCount,
    keptCount: keptNames.length,
    keptNames,
  };
}

export function addImportRoutes(app: Hono, state: State): void {
  app.post('/imports', async context => {
    const ownerId = getCallerId(state, context);
    const form = await context.req.parseBody();
    const file = form.file as File;
    const request = {
      id: String(form.id ?? randomUUID()),
      fileName: String(form.fileName ?? file.name),
      text: await file.text(),
    };
    const {id, fileName, text} = request;
    const record = claimId(state, state.imports, ownerId, request) ?? {
      ownerId,
      text,
      pointIds: [],
      deletedCount: 0,
      detail: {
        ...EMPTY_REPORT,
        id,
        fileName,
        isConfirmed: false,
        createdAt: new Date().toISOString(),
        undoneAt: null,
        options: NO_OPTIONS,
      },
    };
    state.imports.set(id, record);
    return context.json(record.detail, 201);
  });

  app.get('/imports', context => {
    const ownerId = getCallerId(state, context);
    const details = [...state.imports.values()]
      .filter(record => record.ownerId === ownerId)
      .map(record => record.detail);
    return context.json(selectPage(context, details.reverse()));
  });

  app.get('/imports/:id', context => {
    const record = requireImport(state, context);
    if (record.detail.status === 'processing') {
      runJob(state, record);
    }
    return context.json(record.detail);
  });

  app.delete('/imports/:id', context => {
    state.imports.delete(requireImport(state, context).detail.id);
    return context.body(null, 204);
  });

  app.put('/imports/:id/options', async context => {
    const record = requireImport(state, context);
    requireStatus(record, 'needsInput', 'ready');
    const options = {...NO_OPTIONS, ...(await context.req.json())};
    return context.json(Object.assign(record.detail, EMPTY_REPORT, {options}));
  });

  app.post('/imports/:id/commit', async context => {
    const record = requireImport(state, context);
    if (!record.detail.isConfirmed) {
      requireStatus(record, 'ready');
      const body = await context.req.json();
      Object.assign(record.detail, body, {
        status: 'processing',
        isConfirmed: true,
      });
    }
    return context.json(record.detail);
  });

  app.post('/imports/:id/undo', context => {
    const record = requireImport(state, context);
    requireStatus(record, 'committed');
    return context.json(undoImport(state, record));
  });

  app.get('/coordinate-systems', context => {
    getCallerId(state, context);
    const query = (context.req.query('q') ?? '').toLowerCase();
    const items = COORDINATE_SYSTEMS.filter(({region, position}) =>
      query ? region.toLowerCase().includes(query) : position,
    );
    return context.json({items});
  });
}
