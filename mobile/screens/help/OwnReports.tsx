import type { HelpKind } from '@rental/contract'
import { useHelpReports } from '@/queries/help'
import UnsentWork from '../common/UnsentWork'
import HelpReportCard from './HelpReportCard'

interface OwnReportsProps {
  bookingId: string
  kinds: readonly HelpKind[]
}

/** What the renter has reported, newest first, under whatever has not reached us yet. */
const OwnReports = ({ bookingId, kinds }: OwnReportsProps) => {
  const reports = useHelpReports(bookingId).data?.filter(({ kind }) => kinds.includes(kind))
  return (
    <>
      <UnsentWork bookingId={bookingId} />
      {reports?.reverse().map((report) => (
        <HelpReportCard key={report.id} report={report} />
      ))}
    </>
  )
}

export default OwnReports
