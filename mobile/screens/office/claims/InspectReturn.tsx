import type { BookingClaims } from '@rental/contract'
import { CLAIM_KINDS } from '@rental/rules'
import Card from '@/components/Card'
import DamageList from '@/components/DamageList'
import DamageOutline from '@/components/DamageOutline'
import Notice from '@/components/Notice'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import Screen from '@/components/Screen'
import type { ScreenProps } from '@/config/routes'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { useBookingFile } from '@/queries/office'
import { markInspected, useBookingClaims } from '@/queries/staffClaims'
import { toast } from '@/utils/toast'
import FormFooter from '../../common/FormFooter'
import { PhotoGrid } from '../../common/InspectionPhotos'
import InspectionView from '../../common/InspectionView'
import PhotoComparison from '../../common/PhotoComparison'
import HelpReportCard from '../../help/HelpReportCard'
import Columns from '../shell/Columns'
import StaffClaimCard from './StaffClaimCard'
import { describeAllowance, describeFindings } from './words'

const Claimable = ({ bookingId, allowances }: { bookingId: string } & Pick<BookingClaims, 'allowances'>) => {
  const navigation = useAppNavigation()
  return (
    <Card title={t('office.claims.open.title')}>
      {CLAIM_KINDS.map((kind) => (
        <Row
          key={kind}
          title={t(`renter.claims.kinds.${kind}`)}
          detail={describeAllowance(kind, allowances)}
          onPress={allowances[kind].problem ? undefined : () => navigation.navigate('NewClaim', { bookingId, kind })}
        />
      ))}
    </Card>
  )
}

const InspectReturn = ({ navigation, route: { params } }: ScreenProps<'InspectReturn'>) => {
  const fileQuery = useBookingFile(params.bookingId)
  const claimsQuery = useBookingClaims(params.bookingId)
  const { run, busy, refusal } = useWrite(
    () => markInspected(params.bookingId).then(() => toast(t('office.claims.inspect.marked'))),
    { onDone: () => navigation.isFocused() && navigation.goBack() },
  )
  if (!fileQuery.data || !claimsQuery.data) {
    return (
      <Screen>
        <QueryState query={[fileQuery, claimsQuery]} />
      </Screen>
    )
  }
  const { car, renterName, condition, helpReports } = fileQuery.data
  const { checkIn, checkOut, earlierDamages } = condition
  const { items, allowances, findings, laterMarks } = claimsQuery.data
  const footer = findings.length > 0 && (
    <FormFooter label={t('office.claims.inspect.done')} busy={busy} refusal={refusal} onPress={run} />
  )

  return (
    <Screen wide footer={footer} onRefresh={() => Promise.all([fileQuery.refetch(), claimsQuery.refetch()])}>
      <Columns shares={[2, 1]}>
        <>
          <Notice tone="warning" message={describeFindings(findings)} />
          <Card>
            <Row
              icon="directions-car"
              title={`${car.plate} · ${car.model}`}
              detail={renterName ?? t('renter.receipt.noName')}
              onPress={() => navigation.navigate('BookingFile', params, { pop: true })}
            />
            {checkIn && <PhotoComparison condition={condition} />}
          </Card>
          {helpReports.map((report) => (
            <HelpReportCard key={report.id} report={report} forStaff />
          ))}
          <Columns>
            {checkIn && <InspectionView inspection={checkIn} earlierDamages={earlierDamages} />}
            {checkOut && <InspectionView inspection={checkOut} />}
          </Columns>
          {laterMarks.length > 0 && (
            <Card title={t('office.claims.findings.marked_later')}>
              <DamageOutline damages={laterMarks} earlier={[]} />
              <DamageList damages={laterMarks} />
              <PhotoGrid
                photos={laterMarks.flatMap(({ photoKey }, index) =>
                  photoKey ? { imageKey: photoKey, label: t('help.form.photo', { number: index + 1 }) } : [],
                )}
              />
            </Card>
          )}
        </>
        <>
          {items.map((claim) => (
            <StaffClaimCard key={claim.id} claim={claim} />
          ))}
          <Claimable bookingId={params.bookingId} allowances={allowances} />
        </>
      </Columns>
    </Screen>
  )
}

export default InspectReturn
