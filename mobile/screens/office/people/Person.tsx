import { formatDate, formatMoney, fullName, guyanaDate } from '@rental/rules'
import Card from '@/components/Card'
import KeyValue from '@/components/KeyValue'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { t } from '@/lang/i18n'
import { refreshOffice, useBookingSearch } from '@/queries/office'
import { usePersonFile } from '@/queries/people'
import BookingsTable from '../bookings/BookingsTable'
import ActionLog from '../shell/ActionLog'
import Columns from '../shell/Columns'
import ContactLines from './ContactLines'
import PersonActions from './PersonActions'
import PersonDocuments from './PersonDocuments'
import Standing from './Standing'

const Person = ({ route }: ScreenProps<'Person'>) => {
  const { userId } = route.params
  const query = usePersonFile(userId)
  // Asked for beside the file, so that the page takes one round trip.
  useBookingSearch({ userId })
  const person = query.data
  if (!person) {
    return (
      <Screen>
        <QueryState query={query} />
      </Screen>
    )
  }
  const { validatedName, pendingEmail, licenseExpiry, balanceDue, createdAt, documents } = person
  const licenseNumber = documents.find(({ kind }) => kind === 'license')?.licenseNumber

  return (
    <Screen wide onRefresh={refreshOffice}>
      <Columns shares={[2, 3]}>
        <>
          <Card>
            <Row icon="person" title={fullName(person)} end={<Standing person={person} />} />
            {validatedName && validatedName !== fullName(person) && (
              <KeyValue label={t('office.file.validatedName')} value={validatedName} />
            )}
            <ContactLines user={person} />
            {pendingEmail && <KeyValue label={t('office.people.pendingEmail')} value={pendingEmail} />}
            {licenseNumber && <KeyValue label={t('account.fields.licenseNumber')} value={licenseNumber} />}
            {licenseExpiry && <KeyValue label={t('office.people.licenseUntil')} value={formatDate(licenseExpiry)} />}
            <KeyValue label={t('office.people.joined')} value={formatDate(guyanaDate(createdAt))} />
            <KeyValue label={t('office.file.balanceDue')} value={formatMoney(balanceDue)} strong={balanceDue > 0} />
          </Card>
          <PersonActions person={person} />
          <ActionLog actions={person.actions} />
        </>
        <PersonDocuments key={userId} person={person} onSeen={query.refetch} />
      </Columns>
      <BookingsTable search={{ userId }} />
    </Screen>
  )
}

export default Person
