import { t } from '../../lang/i18n'
import { getBookingFile } from '../../queries/bookingFile'
import { toReceipt } from '../bookings/receipts'
import { toBookingReply } from '../bookings/replies'
import type { Context } from '../dependencies'
import { toConditionReport } from '../rentals/inspections'

export const getBookingFileReply = async (context: Context, id: string) => {
  const file = await getBookingFile(context, id)
  const commands = file.commands.map(({ automatic, sender, ...command }) => ({
    ...command,
    sentBy: automatic ? t('rentals.automatic') : sender,
  }))
  return {
    ...toBookingReply(context, file.view),
    renterName: file.renterName,
    renter: file.renter,
    condition: toConditionReport(file.condition),
    helpReports: file.helpReports,
    commands,
    ledger: file.ledger,
    receipt: file.receipt && toReceipt(file.receipt),
    actions: file.actions,
  }
}
