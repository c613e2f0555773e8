// The entitlement record and the limits that apply without it.

import { z } from 'zod';
import { timestampSchema } from './fieldSchemas';

export const UNLOCK_PRODUCT_ID = 'uk.ringbook.app.unlock';
export const FREE_DOG_LIMIT = 1;
export const FREE_RUN_LIMIT = 20;

export const entitlementSchema = z.object({
  productId: z.string(),
  unlocked: z.boolean(),
  verifiedAt: timestampSchema,
});

export type FreeLimit = 'dogs' | 'runs';

export interface Usage {
  dogCount: number;
  confirmedRunCount: number;
}

/** Only growth past a limit is refused, so edits and drafts are always allowed. */
export function findExceededLimit(before: Usage, after: Usage): FreeLimit | null {
  if (after.dogCount > Math.max(before.dogCount, FREE_DOG_LIMIT)) return 'dogs';
  if (after.confirmedRunCount > Math.max(before.confirmedRunCount, FREE_RUN_LIMIT)) return 'runs';
  return null;
}
