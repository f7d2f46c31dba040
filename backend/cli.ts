#!/usr/bin/env node
import { Command } from 'commander'
import manifest from '../package.json'
import { SetupError } from './src/config/environment'

// Each command loads only its own code, so that `serve` never holds a stand-in.
const program = new Command('car-rental')
  .description(manifest.description)
  .version(manifest.version)
  .option('--settings <file>', 'read settings from a file of NAME=value lines; the environment wins over it')
  .on('option:settings', (file: string) => {
    try {
      process.loadEnvFile(file)
    } catch {
      program.error(`The settings file ${file} cannot be read.`)
    }
  })

program
  .command('serve')
  .description('run the production server')
  .action(async () => (await import('./src/index')).serve(process.env))

program
  .command('migrate')
  .description("create the database's tables, or bring them up to date")
  .action(async () => console.log(await (await import('./src/setup/database')).migrate(process.env)))

program
  .command('add-staff')
  .description(
    'make a staff account, or change the role of an account, and print its new password. Its second step is reset',
  )
  .option('--role <role>', 'agent or fleet; renter takes a role away')
  .option('--email <email>')
  .option('--first-name <name>')
  .option('--last-name <name>')
  .option('--phone <number>')
  .option('--birth-date <YYYY-MM-DD>')
  .action(async (options: unknown) =>
    console.log(await (await import('./src/setup/addStaff')).addStaff(process.env, options)),
  )

program
  .command('pages')
  .description('write the default terms, privacy notice and other public pages to a folder, to be edited')
  .argument('<folder>')
  .action(async (folder: string) => console.log((await import('./src/setup/pages')).writeDefaultPages(folder)))

program
  .command('demo')
  .description('run the demo, with stand-ins for the bank, mail, pushes and cars')
  .action(async () => (await import('./demo/index')).runDemo())

await program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof SetupError)) {
    throw error
  }
  program.error(error.message)
})
process.exit(0)
