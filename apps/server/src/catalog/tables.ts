export type CatalogTables = object;
