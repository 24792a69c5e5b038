import type { Entitlement } from '@mood-habit-journal/domain';
import { defineTable } from '../define-table';

export const entitlementTable = defineTable({
  name: 'entitlement',
  columns: [
    { name: 'tier', type: 'string' },
    { name: 'expires_at', type: 'number', isOptional: true },
    { name: 'product_id', type: 'string', isOptional: true },
    { name: 'last_checked', type: 'number' },
  ],
  toRow: (entitlement: Entitlement) => ({
    id: 'entitlement',
    tier: entitlement.tier,
    expires_at: entitlement.expiresAt,
    product_id: entitlement.productId,
    last_checked: entitlement.lastChecked,
  }),
  fromRow: (row): Entitlement => ({
    tier: row.tier,
    expiresAt: row.expires_at,
    productId: row.product_id,
    lastChecked: row.last_checked,
  }),
});
