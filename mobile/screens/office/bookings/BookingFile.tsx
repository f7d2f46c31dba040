import { formatPhone } from '@rental/contract'
import { formatInstant, formatMoney, formatNumber } from '@rental/rules'
import BookingCard from '@/components/BookingCard'
import Card from '@/components/Card'
import KeyValue from '@/components/KeyValue'
import Invoice from '@/components/Invoice'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import StatusPill from '@/components/StatusPill'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import { useBookingFile } from '@/queries/office'
import InvoiceList from '../../common/InvoiceList'
import HelpReportCard from '../../help/HelpReportCard'
import ClaimsLink from '../claims/ClaimsLink'
import Columns from '../shell/Columns'
import History from './History'
import Inspections from './Inspections'
import OdometerFigures from './OdometerFigures'
import StaffActions from './StaffActions'

const BookingFile = ({ navigation, route }: ScreenProps<'BookingFile'>) => {
  const query = useBookingFile(route.params.bookingId)
  const file = query.data
  if (!file) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    )
  }
  const { renter } = file

  return (
    <Screen wide onRefresh={query.refetch}>
      <Notice tone="warning" message={file.odometerInDoubt && t('office.file.odometerInDoubt')} />
      <Notice tone="info" message={file.waived && file.status === 'active' && t('office.file.waived')} />
      <Columns shares={[2, 3]}>
        <>
          <BookingCard booking={file} />
          <Card>
            <Row
              icon="person"
              title={file.renterName ?? t('renter.receipt.noName')}
              end={renter && <StatusPill status={renter.status} />}
              onPress={renter ? () => navigation.push('Person', { userId: renter.id }) : undefined}
            />
            {renter?.validatedName && renter.validatedName !== file.renterName && (
              <KeyValue label={t('office.file.validatedName')} value={renter.validatedName} />
            )}
            {renter && <KeyValue label={t('account.fields.email')} value={renter.email} />}
            {renter && <KeyValue label={t('account.fields.phone')} value={formatPhone(renter.phone)} />}
            <KeyValue label={t('office.file.plan')} value={file.terms.plan.name} />
            <KeyValue label={t('office.file.km')} value={formatNumber(file.kmAllowed)} />
            {file.actualEndAt && <KeyValue label={t('office.file.ended')} value={formatInstant(file.actualEndAt)} />}
            {file.balanceDue > 0 && (
              <KeyValue label={t('office.file.balanceDue')} value={formatMoney(file.balanceDue)} />
            )}
            <KeyValue label={t('office.file.id')} value={file.id} />
          </Card>
          <StaffActions file={file} />
          <ClaimsLink booking={file} />
        </>
        <>
          {file.helpReports.map((report) => (
            <HelpReportCard key={report.id} report={report} forStaff />
          ))}
          {file.unlockedAt && (
            <Card title={t('office.odometer.title')}>
              <OdometerFigures booking={file} />
              {file.status === 'completed' && file.kmStart !== null && file.kmEnd !== null && (
                <KeyValue label={t('office.odometer.billed')} value={formatNumber(file.kmEnd - file.kmStart)} />
              )}
            </Card>
          )}
          <Inspections condition={file.condition} />
          <History file={file} />
          {file.receipt && <Invoice receipt={file.receipt} />}
          {file.receipt && <InvoiceList booking={file} />}
        </>
      </Columns>
    </Screen>
  )
}

export default BookingFile
