import { readMigrationFiles } from 'drizzle-orm/migrator'
import { createHash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync } from 'node:fs'
import { dirname } from 'node:path'
import pg from 'pg'
import writeFileAtomic from 'write-file-atomic'
import { openEmbeddedDatabase } from '../../demo/embeddedDatabase'
import { inBackend } from '../../src/config/paths'
import { MIGRATIONS } from '../../src/db/database'
import { connectPostgres } from '../../src/db/postgres'
import { newId } from '../../src/utils/ids'
import { createLog } from '../../src/utils/log'

// With TEST_DATABASE_URL the suite runs on that PostgreSQL server; without, on in-memory PGlite.
const serverUrl = process.env.TEST_DATABASE_URL
const log = createLog('error')

const version = createHash('sha256')
  .update(
    readMigrationFiles(MIGRATIONS)
      .map(({ hash }) => hash)
      .join(),
  )
  .digest('hex')
  .slice(0, 12)
const templateName = `rental_template_${version}`
const templateFile = inBackend(`../node_modules/.cache/${templateName}.tar`)

const urlOf = (name) => Object.assign(new URL(serverUrl), { pathname: name }).href

const onServer = async (work) => {
  const client = new pg.Client(serverUrl)
  await client.connect()
  return work(client).finally(() => client.end())
}

/** Migrates once for each version of the migrations. Test files get copies. */
export const makeTemplate = async () => {
  if (serverUrl) {
    await onServer(async (client) => {
      await client.query('select pg_advisory_lock(1)')
      if ((await client.query('select 1 from pg_database where datname = $1', [templateName])).rowCount === 0) {
        const draft = `rental_draft_${newId()}`
        await client.query(`create database ${draft}`)
        const database = connectPostgres(urlOf(draft), log)
        await database.migrate().finally(database.close)
        await client.query(`alter database ${draft} rename to ${templateName}`)
      }
    })
  } else if (!existsSync(templateFile)) {
    const database = await openEmbeddedDatabase({})
    await database.migrate()
    mkdirSync(dirname(templateFile), { recursive: true })
    await writeFileAtomic(templateFile, Buffer.from(await (await database.engine.dumpDataDir('none')).arrayBuffer()))
    await database.close()
  }
}

export const openTestDatabase = async () => {
  if (!serverUrl) {
    return openEmbeddedDatabase({ loadDataDir: new Blob([readFileSync(templateFile)]) })
  }
  const name = `rental_test_${newId()}`
  await onServer((client) => client.query(`create database ${name} template ${templateName}`))
  const database = connectPostgres(urlOf(name), log)
  return {
    ...database,
    url: urlOf(name),
    async close() {
      await database.close()
      await onServer((client) => client.query(`drop database ${name}`))
    },
  }
}
