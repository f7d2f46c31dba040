import type pg from 'pg'

/** How the driver reaches the database at this address. */
export const connectionConfig = (connectionString: string): pg.ClientConfig => ({ connectionString })
