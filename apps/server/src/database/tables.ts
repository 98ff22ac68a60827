import type { AccountTables } from '../account/tables';
import type { AuthTables } from '../auth/tables';
import type { BillingTables } from '../billing/tables';
import type { CatalogTables } from '../catalog/tables';
import type { ImportTables } from '../imports/tables';
import type { CollectionTables } from '../sync/tables';

/** Every table, with camelCase names that Kysely maps to the database's snake_case. */
export type Tables = AccountTables &
  AuthTables &
  BillingTables &
  CatalogTables &
  CollectionTables &
  ImportTables;
