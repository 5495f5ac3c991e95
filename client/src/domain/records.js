import { z } from 'zod';

export const DEFAULT_GROUP_ID = '00000000-0000-4000-8000-000000000000';
const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_LOCATION_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

const MILE_REGIONS = ['US', 'GB', 'LR', 'MM', 'PR', 'GU', 'VI', 'AS', 'MP'];
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060]/;

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);
const distanceModeSchema = z.enum(['driving', 'walking']);

export function buildNameSchema(maxLength, emptyMessage = 'Enter a name') {
  return z
    .string()
    .trim()
    .regex(VISIBLE_CHARACTER, emptyMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}

export const pointSchema = z.object({ latitude: latitudeSchema, longitude: longitudeSchema });

export const groupSchema = z.object({
  id: idSchema,
  name: buildNameSchema(MAX_GROUP_NAME_LENGTH),
  createdAt: timestampSchema,
  modifiedAt: timestampSchema,
  sortMode: z.enum(['name', 'dateAdded', 'distance', 'custom']),
  isDefault: z.boolean(),
  originLocationId: idSchema.nullable(),
});

export const locationSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  name: buildNameSchema(MAX_LOCATION_NAME_LENGTH),
  address: z.string(),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  notes: z.string().max(MAX_NOTES_LENGTH, `Use ${MAX_NOTES_LENGTH} characters or fewer`),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  sourceType: z.enum(['search', 'pin']),
  sourceRef: z.string().nullable(),
  customOrder: z.int(),
  createdAt: timestampSchema,
  modifiedAt: timestampSchema,
});

export const settingsSchema = z.object({
  unit: z.enum(['mi', 'km']),
  distanceMode: distanceModeSchema,
  mapType: z.enum(['standard', 'satellite', 'hybrid']),
  groupSort: z.enum(['name', 'dateAdded', 'dateModified']),
  activeGroupId: idSchema,
  tutorialDone: z.boolean(),
});

export const entitlementSchema = z.object({
  unlocked: z.boolean(),
  purchaseId: z.string().nullable(),
  purchasedAt: z.string().nullable(),
  exportsUsed: z.int().min(0),
});

/** `meters` and `seconds` are null where the server found no route. */
export const distanceCacheEntrySchema = z.object({
  locationId: idSchema,
  mode: distanceModeSchema,
  originLocationId: idSchema.nullable(),
  originLat: latitudeSchema,
  originLng: longitudeSchema,
  meters: z.number().min(0).nullable(),
  seconds: z.number().min(0).nullable(),
  fetchedAt: timestampSchema,
});

export const groupFormSchema = groupSchema.pick({ name: true });
export const locationFormSchema = locationSchema.pick({
  name: true,
  notes: true,
  color: true,
  groupId: true,
});

export const DEFAULT_ENTITLEMENT = { unlocked: false, purchaseId: null, purchasedAt: null, exportsUsed: 0 };

export function buildDefaultSettings(region) {
  return {
    unit: MILE_REGIONS.includes(region) ? 'mi' : 'km',
    distanceMode: 'driving',
    mapType: 'standard',
    groupSort: 'name',
    activeGroupId: DEFAULT_GROUP_ID,
    tutorialDone: false,
  };
}

export function buildGroup(id, name, timestamp) {
  return {
    id,
    name,
    createdAt: timestamp,
    modifiedAt: timestamp,
    sortMode: 'distance',
    isDefault: id === DEFAULT_GROUP_ID,
    originLocationId: null,
  };
}

export function buildDefaultGroup(timestamp) {
  return buildGroup(DEFAULT_GROUP_ID, 'My Locations', timestamp);
}
