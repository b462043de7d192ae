import { z } from 'zod';

export const PRODUCT_IDS = ['unlimited.monthly', 'unlimited.yearly'] as const;

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  token: z.string().min(1).max(20_000),
});

export type ProductId = (typeof PRODUCT_IDS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
