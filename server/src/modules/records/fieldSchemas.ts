import { z } from 'zod';
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH, untrimmedTextSchema } from '../../http/schemas.js';

const BARCODE_PATTERN = /^\d{8,14}$/;

export const lineSchema = untrimmedTextSchema.max(MAX_LINE_LENGTH);
export const noteSchema = untrimmedTextSchema.max(MAX_NOTE_LENGTH);

export const recordBarcodeSchema = z.string().regex(BARCODE_PATTERN);

// ISO 8601 allows the year 0000, which PostgreSQL rejects.
export const localDateSchema = z.iso.date().refine((date) => date >= '1900', 'Expected a year from 1900');
export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => timestamp >= '1970', 'Expected a year from 1970');

const LOCAL_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const LOCAL_DATE_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$/;

export const localTimeSchema = z.string().regex(LOCAL_TIME_PATTERN);
export const localDateTimeSchema = z
  .string()
  .regex(LOCAL_DATE_TIME_PATTERN)
  .refine((value) => timestampSchema.safeParse(`${value}:00.000Z`).success, 'Expected an existing date and time');
