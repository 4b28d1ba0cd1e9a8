import {ERROR_CODES} from '@scrawlback/common/error_codes.js';
import {z} from 'zod';

export const idParamSchema = z.uuid().toLowerCase();

// Responses hold the database's own values, so their formats are documented but not checked.
export const idSchema = z.string().meta({format: 'uuid'});
export const timeSchema = z.string().meta({format: 'date-time'});

export const noContentResponse = {204: z.null().describe('No content')};

export const errorSchema = z
  .object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    field: z.string().optional(),
  })
  .describe('Error');
