#!/usr/bin/env node
import { Command } from 'commander'
import manifest from '../package.json'
import { SetupError } from './src/config/environment'
import { loadSettingsFile } from './src/config/settingsFile'

// Each command loads only its own code, so that `serve` never holds a stand-in.
const program = new Command('car-rental')
  .description(manifest.description)
  .version(manifest.version)
  .option('--settings <file>', 'read settings from a file of NAME=value lines; the environment wins over it')
  .hook('preAction', (command) => {
    const { settings } = command.opts<{ settings?: string }>()
    for (const warning of settings === undefined ? [] : loadSettingsFile(settings, process.env)) {
      console.warn(warning)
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
  .command('check')
  .description(
    'try the database, Traccar, the photo store, the bank and the mail server. It moves no money and opens no car',
  )
  .action(async () => {
    const { passed, report } = await (await import('./src/setup/check')).check(process.env)
    console.log(report)
    process.exitCode = passed ? 0 : 1
  })

program
  .command('change-photo-key')
  .description('encrypt every photo of OLD_PHOTO_KEY again with PHOTO_KEY. It can be stopped and run again')
  .option('--abandon-unreadable', 'finish even if some photos open with none of the keys, as when a key is lost')
  .action(async (options: { abandonUnreadable?: boolean }) =>
    (await import('./src/setup/photoKey')).changePhotoKey(process.env, options),
  )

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
  .command('resume')
  .description('after a restore: list the bookings in doubt, ask for the last invoice number sent, and end the pause')
  .option('--last-invoice <number>', 'the last invoice or credit note number that was sent; nothing is then asked')
  .option('--driving <ids...>', 'bookings whose renters have their cars now')
  .option('--returned <ids...>', 'bookings that were driven and brought back')
  .option('--unchanged <ids...>', 'bookings that stand as listed')
  .action(async (options) => console.log(await (await import('./src/setup/resume')).resume(process.env, options)))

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
process.exit()
